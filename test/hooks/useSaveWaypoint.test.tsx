import { listWaypoints } from '~/lib/waypoints/repository';
import { pressButton } from '~test/support/app';
import { launchGallery, MILL_2, pressTile } from '~test/support/gallery';

it('adds no second waypoint when going to a position that is already saved', async () => {
  const { services } = await launchGallery([MILL_2]);
  await pressTile(0);
  await pressButton('Save place');

  await pressButton('Go to');

  expect(await listWaypoints(await services.openDatabase())).toHaveLength(1);
});
