import { useTranslation } from 'react-i18next';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useEditWaypoint } from '~/hooks/useEditWaypoint';
import { useSaveWaypoint } from '~/hooks/useSaveWaypoint';
import { useLocationSharing } from '~/hooks/useLocationSharing';
import type { Waypoint } from '~/lib/waypoints/types';

/** Returns a function that opens the action sheet of a waypoint. */
export const useWaypointMenu = () => {
  const { t } = useTranslation();
  const { shareLocation } = useLocationSharing();
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();
  const { goToWaypoint } = useSaveWaypoint();
  const { deleteWaypoint } = useEditWaypoint();

  const showOnMap = ({ lat, lon }: Waypoint) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { center: { lat, lon } } },
      { pop: true },
    );

  return (waypoint: Waypoint) =>
    showMenu({
      title: waypoint.name,
      actions: [
        {
          label: t('Go to'),
          icon: 'navigate-outline',
          onPress: () => goToWaypoint(waypoint),
        },
        {
          label: t('Show on map'),
          icon: 'map-outline',
          onPress: () => showOnMap(waypoint),
        },
        {
          label: t('Rename'),
          icon: 'pencil-outline',
          onPress: () =>
            navigation.navigate('WaypointEditor', { waypointId: waypoint.id }),
        },
        {
          label: t('Share'),
          icon: 'share-outline',
          onPress: () =>
            shareLocation({
              kind: 'point',
              position: waypoint,
              name: waypoint.name,
            }),
        },
        {
          label: t('Delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void deleteWaypoint(waypoint),
        },
      ],
    });
};
