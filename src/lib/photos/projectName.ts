import { removeDirectionControls } from '~/lib/text/isolateText';

/** A name of this length fits the stamp in full. */
export const MAX_PROJECT_NAME_LENGTH = 60;

/** Gives typed variants of a name one spelling, and so one counter. Blank text means no project. */
export function normalizeProjectName(text: string): string | null {
  return (
    removeDirectionControls(text)
      .normalize('NFC')
      .replace(/\s+/g, ' ')
      .trim() || null
  );
}

/** Names that differ only in case are one project. SQLite cannot decide this: its NOCASE covers only ASCII. */
export function isSameProject(first: string | null, second: string | null) {
  return first?.toLowerCase() === second?.toLowerCase();
}

/** Returns the earlier project's spelling of `name`, which a keyboard may have capitalised. */
export function matchProjectName(
  name: string,
  earlierNames: readonly string[],
): string {
  if (earlierNames.includes(name)) return name;
  return earlierNames.find(earlier => isSameProject(earlier, name)) ?? name;
}
