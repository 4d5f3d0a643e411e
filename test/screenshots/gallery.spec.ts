import type { Page } from '@playwright/test';

import type { Photo } from '~/lib/photos/types';
import { HOUR_MS } from '~/util/time';
import { takePhoto } from '~test/e2e/support/camera';
import {
  openFirstPhoto,
  openGallery,
  seedPhotos,
} from '~test/e2e/support/gallery';
import {
  chooseMenuAction,
  openTab,
  setSimulator,
  tapButton,
} from '~test/e2e/support/preview';
import { SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';
import { buildPhotoSeries } from '~test/support/storePhotos';
import { DOUBLE_TAP_WINDOW_MS } from '~/views/components/doubleTapGuard';

import { captureStates, waitForText, type ScreenState } from './captureStates';

const PHOTOS = buildPhotoSeries(16, {}, 3 * HOUR_MS);

const PROJECT_PHOTOS = PHOTOS.map((photo, index) => ({
  ...photo,
  projectName: index < 9 ? 'Mill Lane footbridge' : 'Harbour wall survey',
  projectNumber: index < 9 ? 9 - index : 40 - index,
  note:
    index % 4 === 0
      ? 'Hairline crack along the north abutment, about 40 cm long. Check again after the frost.'
      : '',
}));

type Step = (page: Page) => Promise<unknown>;

function showGallery(photos: Photo[], ...steps: Step[]): ScreenState {
  return {
    async prepare(page) {
      await seedPhotos(page, photos);
      await openGallery(page);
      await waitForText(
        page,
        photos.length > 0 ? / · \d+ photos?$/ : 'No photos yet',
      );
      for (const runStep of steps) await runStep(page);
    },
  };
}

const tapStep =
  (name: string | RegExp): Step =>
  page =>
    tapButton(page, name);
const waitStep =
  (text: string): Step =>
  page =>
    waitForText(page, text);
const openExport = tapStep('Export day: Today');
const startExport = tapStep('Export and share');
const chooseReport: Step = async page => {
  await page.waitForTimeout(DOUBLE_TAP_WINDOW_MS);
  await page.getByRole('radio', { name: 'PDF report' }).tap();
};
const fillDisk: Step = page => setSimulator(page, { isDiskFull: true });

const deleteFirstFile: Step = page =>
  page.evaluate(() => window.phone.services.files.deleteFile('photos/0.jpg'));

async function selectPhotos(page: Page) {
  await tapButton(page, 'Select');
  await page.getByRole('checkbox', { name: 'Select day: Today' }).tap();
  await waitForText(page, '5 selected');
}

function breakDatabase(fault: 'hang' | 'reject', text: string): ScreenState {
  return {
    async prepare(page) {
      await page.evaluate(async isHanging => {
        const database = await window.phone.services.openDatabase();
        database.query = () =>
          new Promise(
            (_, reject) => isHanging || reject(new Error('disk I/O error')),
          );
      }, fault === 'hang');
      await openGallery(page);
      await waitForText(page, text);
    },
  };
}

const stallArchiver: Step = page =>
  page.evaluate(() => {
    window.phone.services.archive.createZip = ({ onProgress }) =>
      new Promise(() => onProgress(0.4));
  });

const stallResizer: Step = page =>
  page.evaluate(() => {
    window.phone.services.imageResizer.resizeImage = () =>
      new Promise(() => undefined);
  });

const damageFirstFile: Step = page =>
  page.evaluate(() =>
    window.phone.services.files.writeFile('photos/0.jpg', 'damaged'),
  );

const stallDeletion: Step = page =>
  page.evaluate(() => {
    const { files } = window.phone.services;
    const { moveFile } = files;
    files.moveFile = (source, destination) =>
      source === 'photos/2.jpg'
        ? new Promise(() => undefined)
        : moveFile(source, destination);
  });

captureStates('gallery', {
  empty: showGallery([]),
  loading: breakDatabase('hang', 'Gallery'),
  failed: breakDatabase('reject', 'could not be read'),
  grid: showGallery(PHOTOS),
  projects: { ...showGallery(PROJECT_PHOTOS), isMain: true },
  selecting: { ...showGallery(PROJECT_PHOTOS, selectPhotos), isMain: true },
  move: {
    ...showGallery(
      PROJECT_PHOTOS,
      selectPhotos,
      tapStep('Move to project'),
      waitStep('Earlier projects'),
    ),
    isMain: true,
  },
  deleteConfirmation: showGallery(
    PHOTOS,
    selectPhotos,
    tapStep('Delete'),
    waitStep('Delete 5 photos?'),
  ),
  deleting: showGallery(
    PHOTOS,
    stallDeletion,
    selectPhotos,
    tapStep('Delete'),
    page => chooseMenuAction(page, 'Delete'),
    waitStep('40%'),
  ),
});

captureStates('photo', {
  taken: {
    simulator: { pitchDeg: 90 },
    async prepare(page) {
      await openTab(page, 'Camera');
      await waitForText(page, /London|Lambeth|Westminster/);
      await takePhoto(page);
      await tapButton(page, 'Open gallery');
      await openFirstPhoto(page);
    },
  },
  withNote: { ...showGallery(PROJECT_PHOTOS, openFirstPhoto), isMain: true },
  withoutStamp: showGallery(
    buildPhotoSeries(1, SNAPSHOT_WITHOUT_FIELDS),
    openFirstPhoto,
    tapStep('Show details'),
  ),
  details: {
    ...showGallery(PROJECT_PHOTOS, openFirstPhoto, tapStep('Show details')),
    isMain: true,
  },
  missingFile: {
    ...showGallery(
      PHOTOS,
      deleteFirstFile,
      openFirstPhoto,
      waitStep('file is missing'),
    ),
    isMain: true,
  },
  deleteConfirmation: showGallery(PHOTOS, openFirstPhoto, tapStep('Delete')),
  noteEditor: {
    ...showGallery(
      PROJECT_PHOTOS,
      openFirstPhoto,
      tapStep(/^Edit note/),
      waitStep('Save and next'),
    ),
    isMain: true,
  },
});

captureStates('photoExport', {
  ready: {
    ...showGallery(PROJECT_PHOTOS, openExport, waitStep('One ZIP')),
    isMain: true,
  },
  running: showGallery(
    PROJECT_PHOTOS,
    stallArchiver,
    openExport,
    startExport,
    waitStep('64%'),
  ),
  done: {
    ...showGallery(
      PROJECT_PHOTOS,
      openExport,
      startExport,
      waitStep('is ready'),
    ),
    isMain: true,
  },
  missingFile: showGallery(
    PROJECT_PHOTOS,
    deleteFirstFile,
    openExport,
    waitStep('left out'),
  ),
  withoutPositions: showGallery(
    buildPhotoSeries(2, { lat: null, lon: null, placeName: null }),
    openExport,
    waitStep('no positions'),
  ),
  reportOptions: {
    ...showGallery(
      PROJECT_PHOTOS,
      openExport,
      chooseReport,
      waitStep('One PDF'),
    ),
    isMain: true,
  },
  reportRunning: showGallery(
    PROJECT_PHOTOS,
    stallResizer,
    openExport,
    chooseReport,
    startExport,
    waitStep('33%'),
  ),
  reportIncomplete: {
    ...showGallery(
      PROJECT_PHOTOS,
      damageFirstFile,
      openExport,
      chooseReport,
      startExport,
      waitStep('could not be read'),
    ),
    isMain: true,
  },
  nothingToExport: showGallery(
    PHOTOS.slice(0, 1),
    deleteFirstFile,
    openExport,
    waitStep('Nothing to export'),
  ),
  diskFull: showGallery(
    PROJECT_PHOTOS,
    fillDisk,
    openExport,
    startExport,
    waitStep('too full'),
  ),
});
