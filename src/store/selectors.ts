import { getMagneticField } from '~/lib/geo/magneticModel';
import { getDisplayNorth } from '~/lib/geo/north';
import type { Position } from '~/lib/geo/types';
import { getPositionReading } from '~/lib/location/reading';
import { DAY_MS } from '~/util/time';

import { createLatestSelector } from './createLatestSelector';
import type { RootState } from './index';

export const selectFix = (state: RootState) => state.location.fix;

export const selectIsForeground = (state: RootState) =>
  state.system.isForeground;

export const selectIsRecording = (state: RootState) =>
  state.recording.status === 'running';

export const selectLanguage = (state: RootState) =>
  state.settings.language ?? state.system.deviceLanguage;

/** Why there is no fix, or 'available'. */
export type LocationStatus =
  'available' | 'waiting' | 'denied' | 'servicesOff' | 'failed';

export const selectLocationStatus = ({
  location: { access, fix, hasFailed },
}: RootState): LocationStatus => {
  if (fix !== null) return 'available';
  // With the system-wide switch off, iOS also reports the permission as denied.
  if (access?.isServiceEnabled === false) return 'servicesOff';
  if (access !== null && access.permission !== 'granted') return 'denied';
  return hasFailed ? 'failed' : 'waiting';
};

export const selectPositionReading = createLatestSelector(
  [
    selectFix,
    (state: RootState) => state.trip.speedMs,
    (state: RootState) => state.trip.courseDeg,
    (state: RootState) => state.location.ageMs,
  ],
  (fix, speedMs, courseDeg, ageMs) =>
    fix && getPositionReading(fix, { speedMs, courseDeg }, ageMs),
);

export const selectIsFixStale = (state: RootState) =>
  selectPositionReading(state)?.isStale ?? false;

export const selectSpeedMs = (state: RootState) =>
  selectPositionReading(state)?.speedMs ?? null;

export const selectCourseDeg = (state: RootState) =>
  selectPositionReading(state)?.courseDeg ?? null;

const roundToHundredth = (valueDeg: number | undefined) =>
  valueDeg === undefined ? null : Math.round(valueDeg * 100) / 100;

/** The fix to 2 decimals (about 1 km). It keeps its identity between fixes, for values that vary slowly with position. */
export const selectCoarsePosition = createLatestSelector(
  [
    (state: RootState) => roundToHundredth(state.location.fix?.lat),
    (state: RootState) => roundToHundredth(state.location.fix?.lon),
  ],
  (lat, lon): Position | null =>
    lat === null || lon === null ? null : { lat, lon },
);

const selectFixDay = (state: RootState) =>
  Math.floor((state.location.fix?.time ?? 0) / DAY_MS);

const selectAltitudeKm = (state: RootState) =>
  Math.round((state.location.fix?.altM ?? 0) / 1000);

/** The world magnetic model's field at the fix. */
export const selectMagneticField = createLatestSelector(
  [selectCoarsePosition, selectAltitudeKm, selectFixDay],
  (position, altitudeKm, day) =>
    position &&
    getMagneticField(position, altitudeKm * 1000, new Date(day * DAY_MS)),
);

export const selectDisplayNorth = createLatestSelector(
  [
    (state: RootState) => state.settings.north,
    (state: RootState) => state.declination?.declinationDeg ?? null,
  ],
  getDisplayNorth,
);

/** When the declination in use was computed, if that is over a day before `nowMs`. Screens then show the date. */
export const selectOldDeclinationTimeMs = (
  { declination }: RootState,
  nowMs: number,
) =>
  declination && nowMs - declination.measuredAtMs > DAY_MS
    ? declination.measuredAtMs
    : null;

/** False on a fresh install until the first fix, when zeros would pass for measurements. */
export const selectHasStats = ({ location, trip: { stats } }: RootState) =>
  location.fix !== null || stats.maxSpeedMs > 0 || stats.distanceM > 0;
