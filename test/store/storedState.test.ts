import fc from 'fast-check';

import { NewerFormatError } from '~/lib/database/migrate';
import { parseStoredState } from '~/store/storedState';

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

it('keeps the other slices when one is not JSON', () => {
  const text = JSON.stringify({ trip: '{"dist', settings: '{"tempUnit":"F"}' });

  expect(parseStoredState(text, NOW_MS).settings.tempUnit).toBe('F');
});

it('refuses a newer format version', () => {
  expect(() => parseSlices({ _persist: { version: 2 } })).toThrow(
    NewerFormatError,
  );
});

it('gives a theme for any stored value', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      expect(
        parseSlices({ settings: value, target: value, trip: value }).settings
          .theme,
      ).toBe('classic');
    }),
  );
});
