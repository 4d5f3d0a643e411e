import path from 'node:path';

import { createI18n } from '~/lib/i18n';
import { LANGUAGES, type Language } from '~/lib/settings/schema';
import {
  findTranslationCalls,
  listLocaleKeys,
  readTranslationCalls,
} from '~test/support/translationKeys';

const SOURCE_CALLS = readTranslationCalls(path.join(__dirname, '../../src'));

function getLocale(language: Language): Record<string, string> {
  return createI18n(language).getResourceBundle(language, 'translation');
}

/** A singular may say "this photo" instead of "1 photo", so its `{{count}}` is optional. */
function formatPlaceholders(text: string, key: string): string {
  const placeholders = text.match(/\{\{.*?\}\}/g) ?? [];
  return placeholders
    .filter(name => !(name === '{{count}}' && key.endsWith('_one')))
    .sort()
    .join();
}

describe('key extraction', () => {
  it.each([
    ["const label = <Text>{t('Map')}</Text>;", 'Map', false],
    ["context.t('Map');", 'Map', false],
    ["t('{{count}} days', { count });", '{{count}} days', true],
    ["t('{{count}} days', { count: days.length });", '{{count}} days', true],
    ['t(label);', null, false],
    ['t(`Turn ${side}`);', null, false],
  ])('reads %s', (sourceText, key, isPlural) => {
    expect(findTranslationCalls('Scene.tsx', sourceText)).toEqual([
      { key, isPlural, location: 'Scene.tsx:1' },
    ]);
  });
});

it('has only string literals as keys in the source', () => {
  const locations = SOURCE_CALLS.filter(({ key }) => key === null).map(
    ({ location }) => location,
  );

  expect(locations).toEqual([]);
});

describe.each(LANGUAGES)('%s.json', language => {
  const locale = getLocale(language);
  const expectedKeys = listLocaleKeys(SOURCE_CALLS, language);

  it('has a text for every key in the source', () => {
    expect(expectedKeys.filter(key => !locale[key])).toEqual([]);
  });

  it('has no unused key', () => {
    expect(
      Object.keys(locale).filter(key => !expectedKeys.includes(key)),
    ).toEqual([]);
  });

  it('keeps the placeholders of every key', () => {
    const mismatches = Object.entries(locale).filter(
      ([key, text]) =>
        formatPlaceholders(text, key) !== formatPlaceholders(key, key),
    );

    expect(mismatches).toEqual([]);
  });
});

it('shows the key itself in English, except for singulars', () => {
  const mismatches = Object.entries(getLocale('en')).filter(
    ([key, text]) =>
      !key.endsWith('_one') && text !== key.replace(/_other$/, ''),
  );

  expect(mismatches).toEqual([]);
});
