import { createI18n, getSupportedLanguage } from '~/lib/i18n';
import type { Language } from '~/lib/settings/schema';
import { formatCompassPoint } from '~/util/direction';

function formatPlaceCounts(language: Language): string[] {
  const { t } = createI18n(language);
  return [0, 1, 2, 1_000_000].map(count => t('{{count}} places', { count }));
}

it.each([
  [['fr', 'de'], 'fr'],
  [['ca', 'es', 'en'], 'es'],
  [['ja'], 'en'],
  [[], 'en'],
])('maps the device languages %j to %s', (languageCodes, expected) => {
  expect(getSupportedLanguage(languageCodes)).toBe(expected);
});

describe('plurals with Intl.PluralRules', () => {
  it.each([
    ['en', ['0 places', '1 place', '2 places', '1000000 places']],
    ['de', ['0 Orte', '1 Ort', '2 Orte', '1000000 Orte']],
    ['fr', ['0 lieu', '1 lieu', '2 lieux', '1000000 lieux']],
    ['es', ['0 lugares', '1 lugar', '2 lugares', '1000000 lugares']],
  ] as const)('stay in %s', (language, expected) => {
    expect(formatPlaceCounts(language)).toEqual(expected);
  });
});

describe('plurals without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeEach(() => void Reflect.deleteProperty(Intl, 'PluralRules'));
  afterEach(() => void Reflect.set(Intl, 'PluralRules', PluralRules));

  it.each([
    ['en', ['0 places', '1 place', '2 places', '1000000 places']],
    ['de', ['0 Orte', '1 Ort', '2 Orte', '1000000 Orte']],
    ['fr', ['0 lieux', '1 lieu', '2 lieux', '1000000 lieux']],
    ['es', ['0 lugares', '1 lugar', '2 lugares', '1000000 lugares']],
  ] as const)('stay in %s', (language, expected) => {
    expect(formatPlaceCounts(language)).toEqual(expected);
  });
});

it.each([
  ['de', 'N NNO NO ONO O OSO SO SSO S SSW SW WSW W WNW NW NNW'],
  ['fr', 'N NNE NE ENE E ESE SE SSE S SSO SO OSO O ONO NO NNO'],
  ['es', 'N NNE NE ENE E ESE SE SSE S SSO SO OSO O ONO NO NNO'],
] as const)('names the compass points in %s', (language, expected) => {
  const { t } = createI18n(language);

  const points = Array.from({ length: 16 }, (_, index) =>
    formatCompassPoint(index * 22.5, t),
  );

  expect(points.join(' ')).toBe(expected);
});
