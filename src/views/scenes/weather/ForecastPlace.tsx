import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useGeocoding } from '~/hooks/useGeocoding';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import { getCacheKey, hasSameCacheKey } from '~/lib/weather/forecast';
import { Text } from '~/views/components/Text';

import { useWeatherFormatter } from './useWeatherFormatter';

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
  const { formatWholeDistance } = useWeatherFormatter();
  const locality = useCachedLocality(forecast);

  const getTitle = () => {
    if (hasSameCacheKey(forecast, position))
      return locality ?? t('Your location');

    const distance = formatWholeDistance(
      getApproximateDistanceM(position, forecast),
    );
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
