const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/** The Unicode blocks of the right-to-left scripts, and the right-to-left mark. */
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function removeDirectionControls(text: string): string {
  return text.replace(DIRECTION_CONTROLS, '');
}

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(text);
}

/**
 * Keeps a user's text from reordering the text around it. Its own direction controls are removed, because one of them
 * could end the isolate. The leading mark keeps the line left-to-right where its first letter decides the direction.
 */
export function isolateText(text: string): string {
  const plainText = removeDirectionControls(text);
  return hasRightToLeftText(plainText)
    ? `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${plainText}${POP_DIRECTIONAL_ISOLATE}`
    : plainText;
}
