import { formatProjectPhoto } from '~/lib/photos/photoValues';
import { loadSkia } from '~test/support/imaging';

/** Lays the text out with Skia, and returns `characters` in the order in which they appear from left to right. */
async function getVisualOrder(text: string, characters: string) {
  const { Skia, fontProvider } = await loadSkia();
  const paragraph = Skia.ParagraphBuilder.Make({}, fontProvider)
    .pushStyle({ fontFamilies: ['body'], fontSize: 20 })
    .addText(text)
    .build();
  paragraph.layout(1000);

  const getX = (character: string) => {
    const index = text.indexOf(character);
    return paragraph.getRectsForRange(index, index + 1)[0]?.x ?? NaN;
  };
  return [...characters].sort((a, b) => getX(a) - getX(b)).join('');
}

it('detects the reordering of a name that is not isolated', async () => {
  expect(await getVisualOrder('جسر #31', '#31')).toBe('31#');
});

it.each([
  ['an Arabic name', 'جسر'],
  ['a Hebrew name', 'גשר'],
  ['a right-to-left override', 'Pier\u202E'],
  ['an override after a stray end of isolate', 'جسر\u2069\u202E'],
])('keeps the number in order after %s', async (_, projectName) => {
  const text = formatProjectPhoto({ projectName, projectNumber: 31 }) ?? '';

  expect(await getVisualOrder(text, '#31')).toBe('#31');
});

it('leaves a Latin name as it is', () => {
  expect(formatProjectPhoto({ projectName: 'Öl', projectNumber: 3 })).toBe(
    'Öl #3',
  );
});
