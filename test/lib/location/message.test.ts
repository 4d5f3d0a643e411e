import { parseCoordinates } from '~/lib/geo/parseCoordinates';
import { createI18n } from '~/lib/i18n';
import {
  formatLocationMessage,
  type MessageSubject,
} from '~/lib/location/message';
import { getPositionReading } from '~/lib/location/reading';
import { LANGUAGES, type Language } from '~/lib/settings/schema';
import { createUnitFormatter } from '~/util/units';

const LONDON = { lat: 51.5, lon: -0.12 };
const THREE_HOURS_MS = 3 * 3_600_000;

function createUser(accuracyM = 4, ageMs = 0): MessageSubject {
  const motion = { speedMs: 0, courseDeg: null };
  const fix = { ...LONDON, ...motion, accuracyM, altM: null, time: 0 };
  return { kind: 'user', position: getPositionReading(fix, motion, ageMs) };
}

const formatText = (
  subject: MessageSubject,
  language: Language = 'en',
  destination: 'message' | 'clipboard' = 'message',
) =>
  formatLocationMessage(subject, {
    destination,
    coordFormat: 'UTM',
    unitFormatter: createUnitFormatter({
      units: 'metric',
      tempUnit: 'C',
      language,
    }),
    t: createI18n(language).t,
  });

it('gives the name, the coordinates in DD and the map URL', () => {
  expect(formatText({ ...createUser(), name: 'London' })).toBe(
    'My location: London, 51.500000, -0.120000 – https://www.openstreetmap.org/?mlat=51.500000&mlon=-0.120000#map=17/51.500000/-0.120000',
  );
});

it('does not say that the sender is at any other point', () => {
  expect(formatText({ kind: 'point', position: LONDON })).toMatch(
    /^Location: 51\.500000, -0\.120000 – https/,
  );
});

it('states the age of a stale fix', () => {
  expect(formatText(createUser(4, THREE_HOURS_MS))).toContain(
    '-0.120000 (±4 m · 3 h 0 min ago) – ',
  );
});

it('states the accuracy of a coarse fix', () => {
  expect(formatText(createUser(2000))).toContain('-0.120000 (±2000 m) – ');
});

it('copies the coordinates in the chosen format', () => {
  expect(formatText(createUser(), 'en', 'clipboard')).toBe(
    '30U 699889 5709362',
  );
});

it('copies the accuracy of a coarse fix', () => {
  expect(formatText(createUser(2000), 'en', 'clipboard')).toBe(
    '30U 699889 5709362 (±2000 m)',
  );
});

it.each([null, '', ' '])('omits the name %p', name => {
  expect(formatText({ ...createUser(), name })).toMatch(
    /^My location: 51\.500000, -0\.120000 – https/,
  );
});

it('keeps decimal points in German', () => {
  const position = { lat: 47.7, lon: 9.05 };

  expect(formatText({ kind: 'point', position }, 'de')).toBe(
    'Ort: 47.700000, 9.050000 – https://www.openstreetmap.org/?mlat=47.700000&mlon=9.050000#map=17/47.700000/9.050000',
  );
});

it('keeps template syntax in a name as text', () => {
  const name = "Fish & Chips $& {{location}} $t(x) O'Neill";

  expect(formatText({ ...createUser(), name })).toContain(
    `My location: ${name}, 51.500000`,
  );
});

it('wraps the longitude in the URL', () => {
  const position = { lat: 0, lon: 190 };

  expect(formatText({ kind: 'point', position })).toContain(
    'mlon=-170.000000#map=17/0.000000/-170.000000',
  );
});

describe.each(LANGUAGES)('the message for a stale fix in %s', language => {
  const subject = { ...createUser(4, THREE_HOURS_MS), name: 'Quai 7' };
  const text = formatText(subject, language);
  const expected = { status: 'valid', position: LONDON };

  it('parses back to its position', () => {
    expect(parseCoordinates(text)).toMatchObject(expected);
  });

  it('parses back without its link', () => {
    expect(parseCoordinates(text.replace(/ – https:.*/, ''))).toMatchObject(
      expected,
    );
  });
});
