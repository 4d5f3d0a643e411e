import { createWaypointTarget } from '~/lib/settings/target';
import {
  destinationsDeleted,
  replacedTargetSlice,
  targetSlice,
  trackRenamed,
  waypointUpdated,
} from '~/store/target';
import { createTrackTarget, START_TIME } from '~test/support/storedState';
import { createWaypoint } from '~test/support/waypoints';

const CAR = createWaypoint({ id: 'car', name: 'Car' });
const CAR_TARGET = createWaypointTarget(CAR, START_TIME);

describe.each([
  ['the target', targetSlice.reducer],
  ['the target that Undo restores', replacedTargetSlice.reducer],
])('%s', (_name, reduceTarget) => {
  it('takes the new name and position of its waypoint', () => {
    const action = waypointUpdated({ ...CAR, name: 'Van', lat: 48 });

    expect(reduceTarget(CAR_TARGET, action)).toMatchObject({
      name: 'Van',
      lat: 48,
    });
  });

  it('ignores a change to another waypoint', () => {
    const action = waypointUpdated({ ...CAR, id: 'camp', name: 'Camp' });

    expect(reduceTarget(CAR_TARGET, action)).toMatchObject({ name: 'Car' });
  });

  it('takes the new name of its track', () => {
    const action = trackRenamed({ id: 'ridge', name: 'High ridge' });

    expect(
      reduceTarget(createTrackTarget('ridge', 'Ridge'), action),
    ).toMatchObject({ name: 'High ridge' });
  });

  it('is cleared when its waypoint is deleted', () => {
    const action = destinationsDeleted({ ids: ['camp', 'car'] });

    expect(reduceTarget(CAR_TARGET, action)).toBeNull();
  });
});
