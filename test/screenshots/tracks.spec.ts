import type { Page } from '@playwright/test';

import type { TrackPoint } from '~/lib/tracks/types';
import {
  chooseMenuAction,
  setSimulator,
  tapButton,
} from '~test/e2e/support/preview';
import { openFile, openTrackList } from '~test/e2e/support/tracks';
import {
  createGpx,
  createWaypointXml,
  formatTrackXml,
} from '~test/support/gpx';
import { createPoint } from '~test/support/tracks';

import { captureStates, waitForText } from './captureStates';

const POINT_COUNT = 400;

function createCurve(getPoint: (fraction: number) => TrackPoint): TrackPoint[] {
  return Array.from({ length: POINT_COUNT + 1 }, (_, index) =>
    getPoint(index / POINT_COUNT),
  );
}

const getTrailPoint = (fraction: number) =>
  createPoint([
    3600 * fraction +
      180 * Math.sin(19 * fraction) +
      50 * Math.sin(71 * fraction),
    2100 * fraction +
      420 * Math.sin(8 * fraction) +
      60 * Math.sin(53 * fraction),
    1616 +
      700 * fraction +
      70 * Math.sin(13 * fraction) +
      12 * Math.sin(47 * fraction),
  ]);

const TRAIL_XML = formatTrackXml('Eiger Trail', [createCurve(getTrailPoint)]);

const LOOP_XML = formatTrackXml(
  'Around the lake, by the old mill and the eastern shore',
  [
    createCurve(fraction => {
      const angleRad = 2 * Math.PI * fraction;
      const radiusM =
        900 + 160 * Math.sin(3 * angleRad) + 60 * Math.sin(7 * angleRad);
      return {
        ...createPoint([
          9000 + 1.5 * radiusM * Math.sin(angleRad),
          radiusM * Math.cos(angleRad),
        ]),
        time: Date.parse('2027-05-30T08:00:00Z') + fraction * 7_200_000,
      };
    }),
  ],
);

const { lat, lon } = getTrailPoint(0.55);
const ON_TRAIL = { simulator: { lat, lon, isOnline: false } };

async function openTrack(page: Page, trackXml = TRAIL_XML) {
  await openFile(page, createGpx(trackXml));
  await tapButton(page, /km/);
  await waitForText(page, 'Show on map');
}

/** Follows the trail from the user's position, and opens its scene again once the user is at `position`. */
async function followTrail(page: Page, position: TrackPoint, expected: RegExp) {
  await openTrack(page);
  await tapButton(page, 'Follow');
  await openTrackList(page);
  await setSimulator(page, { lat: position.lat, lon: position.lon });
  await tapButton(page, /^Eiger Trail/);
  await waitForText(page, expected);
}

/** Makes the queries whose SQL contains `text` fail or hang. */
async function breakQueries(page: Page, text: string, fault: 'fail' | 'hang') {
  await page.evaluate(
    async options => {
      const database = await window.phone.services.openDatabase();
      const { query } = database;
      database.query = (sql, parameters) =>
        sql.includes(options.text)
          ? new Promise((_resolve, reject) => {
              if (options.fault === 'fail') reject(new Error('disk I/O error'));
            })
          : query(sql, parameters);
    },
    { text, fault },
  );
}

captureStates('tracks', {
  empty: { prepare: openTrackList },
  list: {
    ...ON_TRAIL,
    isMain: true,
    async prepare(page) {
      await openFile(page, createGpx(TRAIL_XML + LOOP_XML));
      await tapButton(page, /^Eiger Trail/);
      await tapButton(page, 'Follow');
      await openTrackList(page);
    },
  },
  listLoading: {
    async prepare(page) {
      await breakQueries(page, 'FROM track ', 'hang');
      await openTrackList(page);
    },
  },
  listFailed: {
    async prepare(page) {
      await breakQueries(page, 'FROM track ', 'fail');
      await openTrackList(page);
    },
  },

  track: { ...ON_TRAIL, isMain: true, prepare: page => openTrack(page) },
  withoutHeights: { ...ON_TRAIL, prepare: page => openTrack(page, LOOP_XML) },
  withoutFix: {
    simulator: { locationPermission: 'blocked' },
    prepare: page => openTrack(page),
  },
  following: {
    ...ON_TRAIL,
    isMain: true,
    prepare: page =>
      followTrail(page, getTrailPoint(0.56), /Following · .* left/),
  },
  offTrack: {
    ...ON_TRAIL,
    prepare: page =>
      followTrail(page, createPoint([2300, 400]), /off the track/),
  },
  finished: {
    ...ON_TRAIL,
    prepare: page => followTrail(page, getTrailPoint(1), /Finished/),
  },
  trackLoading: {
    async prepare(page) {
      await breakQueries(page, 'trackChunk', 'hang');
      await openTrack(page);
    },
  },
  trackFailed: {
    async prepare(page) {
      await breakQueries(page, 'trackChunk', 'fail');
      await openFile(page, createGpx(TRAIL_XML));
      await tapButton(page, /^Eiger Trail/);
    },
  },
  menu: {
    ...ON_TRAIL,
    async prepare(page) {
      await openTrack(page);
      await tapButton(page, 'More');
    },
  },
  rename: {
    async prepare(page) {
      await openTrack(page);
      await tapButton(page, 'More');
      await chooseMenuAction(page, 'Rename');
    },
  },
  exporting: {
    ...ON_TRAIL,
    async prepare(page) {
      await openTrack(page);
      await breakQueries(page, 'trackChunk', 'hang');
      await tapButton(page, 'More');
      await chooseMenuAction(page, 'Export GPX');
      await page.getByLabel('Preparing the file…').last().waitFor();
    },
  },
  deleted: {
    async prepare(page) {
      await openTrack(page);
      await page.evaluate(async () => {
        const database = await window.phone.services.openDatabase();
        await database.execute('DELETE FROM track');
      });
      // A rename reads the list again.
      await tapButton(page, 'More');
      await chooseMenuAction(page, 'Rename');
      await tapButton(page, 'Save');
      await waitForText(page, 'This track has been deleted');
    },
  },

  importing: {
    async prepare(page) {
      await breakQueries(page, 'FROM track ', 'hang');
      await openFile(page, createGpx(TRAIL_XML));
      await waitForText(page, '85%');
    },
  },
  importReport: {
    isMain: true,
    async prepare(page) {
      const waypoints = [
        createWaypointXml('Eiger hut'),
        createWaypointXml('Eiger hut'),
        '<wpt lat="0" lon="0"><name>Stage 2</name></wpt>',
        '<wpt lat="46.5" lon="8"><sym>Flag</sym><type>Hut</type></wpt>',
      ];
      await openFile(page, createGpx(waypoints.join('') + TRAIL_XML));
      await waitForText(page, /added/);
    },
  },
  importFailed: {
    async prepare(page) {
      await openFile(page, createGpx(createWaypointXml('Fish & chips')));
      await waitForText(page, /damaged at line 3/);
    },
  },
});
