import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useGeocoding } from '~/hooks/useGeocoding';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import { getCacheKey, hasSameCacheKey } from '~/lib/weather/forecast';
import { useAppSelector } from '~/store/hooks';
import { selectFix } from '~/store/selectors';
import { joinMeasurement } from '~/util/units';
import { Text } from '~/views/components/Text';

/** Covers every position that rounds to the forecast's. */
const LOCALITY_RADIUS_M = 1000;

/** Reads only the geocoder's cache, so this scene sends the position to no second service. */
const useCachedLocality = (position: Position) => {
  const { queryKey, findCachedPlace } = useGeocoding();
  const { data } = useQuery({
    queryKey: [...queryKey, 'locality', getCacheKey(position)],
    queryFn: () => findCachedPlace(position, LOCALITY_RADIUS_M),
    enabled: useIsSceneActive(),
  });
  return data?.locality ?? null;
};

interface Props {
  /** The position of the forecast. */
  forecast: Position;
  position: Position;
}

export const ForecastPlace = ({ forecast, position }: Props) => {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const locality = useCachedLocality(forecast);
  const isActive = useIsSceneActive();
  const isElsewhere = !hasSameCacheKey(forecast, position);
  // `position` is too coarse for the digits of a distance.
  const fix = useAppSelector(state =>
    isElsewhere && isActive ? selectFix(state) : null,
  );

  const getTitle = () => {
    if (!isElsewhere) return locality ?? t('Your location');

    const { distanceM } = getDistanceAndBearing(fix ?? position, forecast);
    const distance = joinMeasurement(formatDistance(distanceM));
    return locality
      ? t('{{locality}}, {{distance}} away', { locality, distance })
      : t('Weather {{distance}} away', { distance });
  };

  return (
    <Text weight="semibold" color="onPrimary" role="heading" isTabular>
      {getTitle()}
    </Text>
  );
};
