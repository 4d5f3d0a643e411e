import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import { foldLetters, PUNCTUATION } from '~/lib/text/foldText';

import { MAX_NAME_LENGTH } from './name';
import type { Waypoint } from './types';

export const MAX_QUERY_LENGTH = MAX_NAME_LENGTH;

const MAX_TASK_MS = 20;
/** The waypoints between two readings of the clock. */
const BATCH_SIZE = 50;

// Punctuation between two digits belongs to the number, so "2.1" is one word.
const WORD_SEPARATOR = new RegExp(
  `\\s|(?<!\\d)${PUNCTUATION.source}|${PUNCTUATION.source}(?!\\d)`,
);

/** An abbreviation and its long form find each other. */
const ALTERNATIVE_PATTERNS = new Map([
  ['st', /st|\bsaint/],
  ['saint', /saint|\bst\b/],
  ['ft', /ft|\bfort/],
  ['fort', /fort|\bft\b/],
]);

// Folding costs more than matching, so each waypoint is folded once and not at every keystroke.
const searchTexts = new WeakMap<Waypoint, string>();

function getSearchText(waypoint: Waypoint): string {
  let searchText = searchTexts.get(waypoint);
  if (searchText === undefined) {
    searchText = foldLetters(`${waypoint.name}\n${waypoint.note}`);
    searchTexts.set(waypoint, searchText);
  }
  return searchText;
}

/** Letters match anywhere in a word. A number matches from its first digit: "7" finds "7", "71" and "007", not "17". */
function createWordPattern(word: string): RegExp {
  const source = word
    .replace(/[\\^$*+?()[\]{}|]/g, '\\$&')
    .replace(/[.,]/g, '[.,]');
  return (
    ALTERNATIVE_PATTERNS.get(word) ??
    new RegExp(/^\d/.test(word) ? `(?<!\\d)0*${source}` : source)
  );
}

/**
 * Keeps the waypoints whose name and note together contain every word of `query`, ignoring case and accents.
 * The result is incomplete if `signal` was aborted.
 */
export async function filterWaypoints(
  waypoints: readonly Waypoint[],
  query: string,
  signal?: AbortSignal,
): Promise<Waypoint[]> {
  const words = foldLetters(query.slice(0, MAX_QUERY_LENGTH))
    .split(WORD_SEPARATOR)
    .filter(word => word !== '');
  const patterns = [...new Set(words)].map(createWordPattern);
  const isMatch = (waypoint: Waypoint) => {
    const searchText = getSearchText(waypoint);
    return patterns.every(pattern => pattern.test(searchText));
  };

  const matches: Waypoint[] = [];
  let taskStartMs = performance.now();
  for (let start = 0; start < waypoints.length; start += BATCH_SIZE) {
    if (performance.now() - taskStartMs > MAX_TASK_MS) {
      await yieldToEventLoop();
      if (signal?.aborted) break;
      taskStartMs = performance.now();
    }
    matches.push(...waypoints.slice(start, start + BATCH_SIZE).filter(isMatch));
  }
  return matches;
}
