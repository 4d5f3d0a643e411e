/** A name of this length fits the stamp in full. */
export const MAX_PROJECT_NAME_LENGTH = 60;

/** Gives typed variants of a name one spelling, and so one counter. Blank text means no project. */
export function normalizeProjectName(text: string): string | null {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim() || null;
}
