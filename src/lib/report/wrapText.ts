import type { Task } from '~/lib/async/task';

/** A word with its trailing spaces. A longer one comes in pieces, which bounds the time that measuring one takes. */
const WORD = /[^ ]{1,60} *| +/gu;

/** A character with its combining marks. */
const CHARACTER = /\P{M}\p{M}*|\p{M}+/gu;

/** Breaks one paragraph after spaces, and within a word that is wider than a line. No character is dropped, and a line's width leaves out its last space. */
export function* wrapText(
  text: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): Task<{ text: string; width: number }[]> {
  let line = { text: '', width: 0 };
  const lines = [line];
  let advance = 0;

  for (const word of text.match(WORD) ?? []) {
    const parts =
      measureWidth(word) > maxWidth ? (word.match(CHARACTER) ?? []) : [word];

    for (const part of parts) {
      const width = measureWidth(part);
      if (line.text !== '' && advance + width > maxWidth) {
        line = { text: '', width: 0 };
        lines.push(line);
        advance = 0;
      }
      line.text += part;
      advance += width;
      line.width = part.endsWith(' ') ? advance - measureWidth(' ') : advance;
    }
    yield;
  }
  return lines;
}
