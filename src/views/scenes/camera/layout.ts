/** Larger text would hide the picture. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;

export const TAPE_HEIGHT = 44;
