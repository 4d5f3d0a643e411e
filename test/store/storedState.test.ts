import fc from 'fast-check';

import { NewerFormatError } from '~/lib/database/migrate';
import { CorruptStateError, parseStoredState } from '~/store/storedState';

const NOW_MS = Date.parse('2027-06-12T13:32:08Z');

const parseSlices = (slices: Record<string, unknown>) =>
  parseStoredState(
    JSON.stringify(
      Object.fromEntries(
        Object.entries(slices).map(([key, value]) => [
          key,
          JSON.stringify(value),
        ]),
      ),
    ),
    NOW_MS,
  );

it('starts a fresh install on magnetic north', () => {
  expect(parseStoredState(null, NOW_MS).settings.north).toBe('magnetic');
});

it('replaces one invalid setting and keeps the others', () => {
  const { settings } = parseSlices({
    settings: { theme: 'sepia', units: 'imperial' },
  });

  expect(settings).toMatchObject({ theme: 'classic', units: 'imperial' });
});

it('drops an unknown stamp field without switching the others on', () => {
  const { settings } = parseSlices({
    settings: { stampFields: ['altitude', 'weather'] },
  });

  expect(settings.stampFields).toEqual(['altitude']);
});

it('replaces one invalid statistic and keeps the others', () => {
  const { stats } = parseSlices({ trip: { distanceM: 3400, maxSpeedMs: -1 } });

  expect(stats).toMatchObject({ distanceM: 3400, maxSpeedMs: 0 });
});

it('drops a bearing outside 0–359.9', () => {
  const target = {
    kind: 'bearing',
    bearingDeg: 400,
    reference: 'true',
    setAt: '2027-06-12T13:32:08Z',
  };

  expect(parseSlices({ target }).target).toBeNull();
});

it.each([
  ['text that is cut short', '{"settings":"{\\"tempUnit\\":\\"F\\"}'],
  ['empty text', ''],
  ['a slice that is not JSON', JSON.stringify({ trip: '{"dist' })],
  ['settings that are not an object', JSON.stringify({ settings: '7' })],
])('refuses %s', (_name, text) => {
  expect(() => parseStoredState(text, NOW_MS)).toThrow(CorruptStateError);
});

describe('version 1', () => {
  const parseStampFields = (stampFields: string[], version = 1) =>
    parseSlices({ settings: { stampFields }, _persist: { version } }).settings
      .stampFields;

  it('gains the elevation angle where the heading was on', () => {
    expect(parseStampFields(['heading'])).toEqual(['heading', 'elevation']);
  });

  it('leaves the elevation angle off where the heading was off', () => {
    expect(parseStampFields(['altitude'])).toEqual(['altitude']);
  });

  it('is the only version that gains the elevation angle', () => {
    expect(parseStampFields(['heading'], 2)).toEqual(['heading']);
  });
});

it('refuses a newer format version', () => {
  expect(() => parseSlices({ _persist: { version: 3 } })).toThrow(
    NewerFormatError,
  );
});

it('gives a theme for any stored value', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      expect(
        parseSlices({
          settings: { theme: value },
          target: value,
          trip: { distanceM: value },
        }).settings.theme,
      ).toBe('classic');
    }),
  );
});
