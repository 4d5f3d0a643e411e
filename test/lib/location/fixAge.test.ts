import { getFixAgeMs, getObservationTimeMs } from '~/lib/location/fixAge';

it('dates a first fix by its own timestamp', () => {
  expect(
    getObservationTimeMs({ fixTimeMs: 1000, receivedAtMs: 601_000 }, null),
  ).toBe(1000);
});

it('dates a fix from the future by its arrival', () => {
  expect(
    getObservationTimeMs({ fixTimeMs: 601_000, receivedAtMs: 1000 }, null),
  ).toBe(1000);
});

it('recognises live fixes on a device clock that runs ahead', () => {
  const previous = { fixTimeMs: 1000, receivedAtMs: 601_000 };

  expect(
    getObservationTimeMs({ fixTimeMs: 2000, receivedAtMs: 602_000 }, previous),
  ).toBe(602_000);
});

it('does not take two cached fixes that arrive together for live ones', () => {
  const previous = { fixTimeMs: 1000, receivedAtMs: 601_000 };

  expect(
    getObservationTimeMs({ fixTimeMs: 2000, receivedAtMs: 601_010 }, previous),
  ).toBe(2000);
});

it('does not take a repeated fix for a live one', () => {
  const previous = { fixTimeMs: 1000, receivedAtMs: 601_000 };

  expect(
    getObservationTimeMs({ fixTimeMs: 1000, receivedAtMs: 602_000 }, previous),
  ).toBe(1000);
});

it('does not count a fix as recent after the clock was set back', () => {
  expect(getFixAgeMs(601_000, 1000)).toBe(600_000);
});
