import type { Page } from '@playwright/test';

import { runTaskSync } from '~/lib/async/task';
import { encodeTrack } from '~/lib/tracks/encodeTrack';
import { createInsertTrackStatements } from '~/lib/tracks/repository';

import { restartApp } from './preview';

/** Stores a track that climbs 410 m on 3.18 km northward from the simulator's position, and restarts the app to load it. */
export async function seedFollowedTrack(page: Page, id: string) {
  const points = [
    { lat: 51.5, lon: -0.12, altM: 128 },
    { lat: 51.5286, lon: -0.12, altM: 538 },
  ];
  const track = {
    id,
    name: 'Eiger Trail',
    createdAt: '2027-06-01T12:00:00Z',
    segments: [points],
  };

  await page.evaluate(
    async statements => {
      const database = await window.phone.services.openDatabase();
      await database.executeTransaction(statements);
    },
    createInsertTrackStatements(runTaskSync(encodeTrack(track))),
  );
  await restartApp(page);
}
