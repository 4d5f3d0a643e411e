import { useSetting } from '~/hooks/useSettings';
import { useTimeMs } from '~/hooks/useTimeMs';
import { getMoonPosition, getSunPosition } from '~/lib/astronomy/positions';
import { convertFromTrue, type Direction } from '~/lib/geo/north';
import { useAppSelector } from '~/store/hooks';
import { selectCoarsePosition, selectDisplayNorth } from '~/store/selectors';
import { SECOND_MS } from '~/util/time';
import type { IconName } from '~/views/components/Icon';

const UPDATE_INTERVAL_MS = 15 * SECOND_MS;

const BODIES = [
  { name: 'sun', icon: 'sunny', getPosition: getSunPosition },
  { name: 'moon', icon: 'moon', getPosition: getMoonPosition },
] as const;

export interface SkyBody {
  name: 'sun' | 'moon';
  /** Hollow below the horizon. */
  icon: IconName;
  azimuth: Direction;
  elevationDeg: number;
  isAboveHorizon: boolean;
}

/** The sun and the moon in the displayed reference; empty while they are switched off or there is no fix. */
export const useSkyBodies = (): SkyBody[] => {
  const showSunMoon = useSetting('showSunMoon');
  const position = useAppSelector(selectCoarsePosition);
  const north = useAppSelector(selectDisplayNorth);
  const date = new Date(useTimeMs(UPDATE_INTERVAL_MS));
  if (!showSunMoon || position === null) return [];

  return BODIES.map(({ name, icon, getPosition }) => {
    const { azimuthDeg, altitudeDeg, isAboveHorizon } = getPosition(
      position,
      date,
    );
    return {
      name,
      icon: isAboveHorizon ? icon : `${icon}-outline`,
      azimuth: convertFromTrue(azimuthDeg, north),
      elevationDeg: altitudeDeg,
      isAboveHorizon,
    };
  });
};
