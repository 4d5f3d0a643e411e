import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCachedPlace } from '~/hooks/data/geocoding';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useAppSelector } from '~/store/hooks';
import { selectIsFixStale } from '~/store/selectors';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { Header, MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { RefreshButton } from './RefreshButton';
import { usePlaceMenu } from './usePlaceMenu';
import type { Refresh } from './useRefresh';
import type { Weather } from './useWeather';

/** Covers every position that rounds to the point. */
const LOCALITY_RADIUS_M = 1000;

const useTitle = ({ place, point, forecast }: Weather) => {
  const { t } = useTranslation();
  const isFixStale = useAppSelector(selectIsFixStale);
  const isActive = useIsSceneActive();
  // Only the geocoder's cache is read, at each visit, so this scene sends the position to no second service.
  const cachedPlace = useCachedPlace(
    place || !isActive ? null : (point ?? forecast),
    LOCALITY_RADIUS_M,
  );

  if (place) return place.name;
  if (!point && !forecast) return t('Weather');
  return (
    cachedPlace?.locality ??
    (point && !isFixStale ? t('Your location') : t('Last known position'))
  );
};

interface Props {
  weather: Weather;
  refresh: Refresh;
  color: string;
}

export const WeatherHeader = ({ weather, refresh, color }: Props) => {
  const { t } = useTranslation();
  const title = useTitle(weather);
  const showPlaceMenu = usePlaceMenu();

  return (
    <Header
      style={{ backgroundColor: color }}
      title={
        <Touchable
          aria-label={t('{{name}}, choose a place', { name: title })}
          onPress={showPlaceMenu}
          style={styles.title}
        >
          <Text
            variant="title"
            color="onPrimary"
            role="heading"
            numberOfLines={1}
            maxFontScale={MAX_BAR_FONT_SCALE}
            style={styles.name}
          >
            {title}
          </Text>
          <Icon name="chevron-down" size={16} color="onPrimary" />
        </Touchable>
      }
      right={
        refresh.isAvailable && (
          <RefreshButton
            isBusy={weather.isFetching && !refresh.isPulled}
            onPress={refresh.onPress}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  title: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  name: { flexShrink: 1 },
});
