import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTargetPlace } from '~/hooks/data/forecasts';
import { useWaypoints } from '~/hooks/data/waypoints';
import { useActionMenu, type MenuAction } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useReadPosition } from '~/hooks/usePositionReading';
import { listPlaceChoices } from '~/lib/weather/placeChoices';
import type { WeatherPlace } from '~/lib/weather/point';
import type { TabRoutes } from '~/views/navigation/routes';

/** Returns `showPlaceMenu`, which switches the scene between the user's position, the target and the nearest places. */
export const usePlaceMenu = () => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const navigation = useAppNavigation();
  const readPosition = useReadPosition();
  const { data: waypoints = [] } = useWaypoints();
  const { data: targetPlace = null } = useTargetPlace();

  const createPlaceAction = (point: WeatherPlace): MenuAction => ({
    label: point.name,
    icon: point === targetPlace ? 'flag' : 'flag-outline',
    onPress: () => tabNavigation.navigate('Weather', { point }),
  });

  return () => {
    const places = listPlaceChoices(targetPlace, waypoints, readPosition());

    showMenu({
      title: t('Weather for'),
      message:
        places.length === 0
          ? t('Save a place to see its weather here.')
          : undefined,
      actions: [
        {
          label: t('Your location'),
          icon: 'navigate-outline',
          onPress: () => tabNavigation.navigate('Weather'),
        },
        ...places.map(createPlaceAction),
        {
          label: t('All places'),
          icon: 'list-outline',
          onPress: () => navigation.navigate('Waypoints'),
        },
      ],
    });
  };
};
