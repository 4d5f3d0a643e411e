import fc from 'fast-check';

import {
  formatCoordinatesForDisplay,
  formatCoordinatesWithFallback,
} from '~/lib/geo/formatCoordinates';
import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import { parseCoordinates } from '~/lib/geo/parseCoordinates';
import {
  COORDINATE_FORMATS,
  NORTH_REFERENCES,
  type Position,
} from '~/lib/geo/types';
import { createI18n } from '~/lib/i18n';
import {
  formatLocationMessage,
  formatMapUrl,
  type MessageSubject,
} from '~/lib/location/message';
import { getPositionReading } from '~/lib/location/reading';
import { buildStampLines } from '~/lib/photos/stampLines';
import { LANGUAGES, UNIT_SYSTEMS } from '~/lib/settings/schema';
import { createUnitFormatter } from '~/util/units';
import { buildSnapshot } from '~test/support/photos';

import { getErrorM } from './parseHelpers';
import { createPositionArbitrary } from './positionArbitrary';

/** Half of the diagonal of each format's last digit. */
const MAX_ERROR_M = {
  DD: 0.08,
  DMS: 2.2,
  DDM: 1.4,
  UTM: 0.8,
  MGRS: 0.9,
  NATIONAL: 7.2,
};

function createBoxArbitrary(southWest: Position, northEast: Position) {
  const createAxis = (axis: keyof Position) =>
    fc
      .noBias(
        fc.integer({ min: southWest[axis] * 1e6, max: northEast[axis] * 1e6 }),
      )
      .map(steps => steps / 1e6);
  return fc.record({ lat: createAxis('lat'), lon: createAxis('lon') });
}

const positions = fc.oneof(
  { arbitrary: createPositionArbitrary(), weight: 2 },
  createBoxArbitrary({ lat: 49, lon: -11 }, { lat: 62, lon: 3 }),
  createBoxArbitrary({ lat: 45, lon: 5 }, { lat: 48, lon: 11 }),
);

const names = fc.constantFrom(
  'Alpiglen, Grindelwald',
  'Mill Lane #7',
  '10, Downing Street',
  'Pier 39',
  'BM 1.2',
  'Long Beach',
  'Car park S',
  'North',
  'A9 km 12.5',
  // The stamp puts direction marks around these.
  'شارع 12',
  'רחוב הרצל 5',
);

const createOptionalArbitrary = (min: number, max: number) =>
  fc.option(
    fc
      .noBias(fc.integer({ min: min * 10, max: max * 10 }))
      .map(tenths => tenths / 10),
  );

const snapshots = fc
  .record({
    position: positions,
    placeName: fc.option(names),
    projectName: fc.option(names),
    projectNumber: fc.integer({ min: 1, max: 999 }),
    accuracyM: createOptionalArbitrary(1, 3000),
    altM: createOptionalArbitrary(-400, 9000),
    headingDeg: createOptionalArbitrary(0, 359),
    headingAccuracyDeg: createOptionalArbitrary(1, 45),
    northReference: fc.constantFrom(...NORTH_REFERENCES),
    elevationDeg: createOptionalArbitrary(-90, 90),
    takenAt: fc
      .noBias(fc.integer({ min: 1.7e12, max: 1.9e12 }))
      .map(timeMs => new Date(timeMs).toISOString()),
    utcOffsetMinutes: fc.constantFrom(-480, 0, 120, 345),
    isLocalTimeStamped: fc.boolean(),
    isGmtStamped: fc.boolean(),
  })
  .map(({ position, ...values }) => ({ ...position, ...values }));

const unitSystems = fc.constantFrom(...UNIT_SYSTEMS);

const subjects = fc
  .record({
    position: positions,
    name: fc.option(names),
    isUser: fc.boolean(),
    accuracyM: fc.constantFrom(4, 2000),
    ageMs: fc.constantFrom(0, 40_000, 3 * 3_600_000),
  })
  .map(({ position, name, isUser, accuracyM, ageMs }): MessageSubject => {
    if (!isUser) return { kind: 'point', position, name };

    const motion = { speedMs: null, courseDeg: null };
    const fix = { ...position, ...motion, accuracyM, altM: null, time: 0 };
    return {
      kind: 'user',
      position: getPositionReading(fix, motion, ageMs),
      name,
    };
  });

/** Only UTM's band S, which can also mean south, has a second reading. The nearer one is first. */
function getNearestErrorM(text: string, position: Position): number {
  const result = parseCoordinates(text, { near: position });
  const [nearest] =
    result.status === 'ambiguous' && /\dS \d{6} /.test(text)
      ? result.positions
      : [];
  return nearest
    ? getDistanceAndBearing(nearest, position).distanceM
    : getErrorM(text, position);
}

describe.each(COORDINATE_FORMATS)('a position in %s', format => {
  it.each(['', ' ±4 m', ' ±14 ft', ' · 2061 m', ' ±4 m · 2061 m'])(
    'parses back when "%s" follows it',
    suffix => {
      fc.assert(
        fc.property(positions, position => {
          const text = formatCoordinatesForDisplay(position, format) + suffix;

          expect(getNearestErrorM(text, position)).toBeLessThan(
            MAX_ERROR_M[format],
          );
        }),
        { numRuns: 400 },
      );
    },
  );

  describe.each(LANGUAGES)('in %s', language => {
    const { t } = createI18n(language);

    it('parses back from a whole stamp', () => {
      fc.assert(
        fc.property(snapshots, unitSystems, (snapshot, units) => {
          const lines = buildStampLines(buildSnapshot(snapshot), {
            coordFormat: format,
            language,
            unitFormatter: createUnitFormatter({
              units,
              tempUnit: 'C',
              language,
            }),
            t,
          });
          const text = lines.map(line => line.text).join('\n');

          expect(getNearestErrorM(text, snapshot)).toBeLessThan(
            MAX_ERROR_M[format],
          );
        }),
      );
    });

    const messageFormat = {
      coordFormat: format,
      unitFormatter: createUnitFormatter({
        units: 'metric',
        tempUnit: 'C',
        language,
      }),
      t,
    };
    const formatMessage = (subject: MessageSubject) =>
      formatLocationMessage(subject, {
        ...messageFormat,
        destination: 'message',
      });

    it('parses back from the clipboard', () => {
      fc.assert(
        fc.property(subjects, subject => {
          const text = formatLocationMessage(subject, {
            ...messageFormat,
            destination: 'clipboard',
          });

          expect(getNearestErrorM(text, subject.position)).toBeLessThan(
            MAX_ERROR_M[format],
          );
        }),
      );
    });

    it('parses back from a message', () => {
      fc.assert(
        fc.property(subjects, subject => {
          expect(
            getErrorM(formatMessage(subject), subject.position),
          ).toBeLessThan(MAX_ERROR_M.DD);
        }),
        { numRuns: 30 },
      );
    });

    it('parses back from a message without its link', () => {
      fc.assert(
        fc.property(subjects, subject => {
          const text = formatMessage(subject).replace(/ – https:.*/, '');

          expect(getErrorM(text, subject.position)).toBeLessThan(
            MAX_ERROR_M.DD,
          );
        }),
        { numRuns: 30 },
      );
    });
  });

  it('has one reading beside its link', () => {
    fc.assert(
      fc.property(positions, names, (position, name) => {
        const coordinates = formatCoordinatesWithFallback(position, format);
        const text = `My location (±4 m, 3 h ago): ${name}, ${coordinates} – ${formatMapUrl(position)}`;

        expect(getErrorM(text, position)).toBeLessThan(MAX_ERROR_M.DD);
      }),
      { numRuns: 400 },
    );
  });
});
