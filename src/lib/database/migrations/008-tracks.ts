export const CREATE_TRACKS: string[] = [];
