import { runTaskSync } from '~/lib/async/task';
import { wrapText } from '~/lib/report/wrapText';

const wrapAtTen = (text: string) =>
  runTaskSync(wrapText(text, 10, part => part.length)).map(line => line.text);

it('breaks after a space', () => {
  expect(wrapAtTen('one two three four')).toEqual(['one two ', 'three four']);
});

it('breaks within a word that is wider than a line', () => {
  expect(wrapAtTen('Stahlbetonstützwand')).toEqual(['Stahlbeton', 'stützwand']);
});

it('keeps a combining mark with its letter', () => {
  expect(wrapAtTen('abcdefghiq\u0301z')).toEqual(['abcdefghi', 'q\u0301z']);
});

it('leaves the last space out of the width, so that right-aligned lines end together', () => {
  const lines = runTaskSync(wrapText('one two three', 10, part => part.length));

  expect(lines.map(line => line.width)).toEqual([7, 5]);
});

it('gives an empty paragraph one line', () => {
  expect(wrapAtTen('')).toEqual(['']);
});
