/** A name of this length fits the stamp in full. */
export const MAX_PROJECT_NAME_LENGTH = 60;

/** Gives typed variants of a name one spelling, and so one counter. Blank text means no project. */
export function normalizeProjectName(text: string): string | null {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim() || null;
}

/** Returns the earlier project's spelling of a name that differs from it only in case, as keyboards capitalise unasked. */
export function matchProjectName(
  name: string,
  earlierNames: readonly string[],
): string {
  if (earlierNames.includes(name)) return name;
  const lowerCaseName = name.toLowerCase();
  return (
    earlierNames.find(earlier => earlier.toLowerCase() === lowerCaseName) ??
    name
  );
}
