import { useTranslation } from 'react-i18next';

import { useExportGpx } from '~/hooks/data/gpx';
import { useDeleteWaypoints } from '~/hooks/data/waypoints';
import type { MenuAction } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useGoTo } from '~/hooks/useGoTo';
import { useLocationSharing } from '~/hooks/useLocationSharing';
import type { Waypoint } from '~/lib/waypoints/types';

/** Returns a function that gives a waypoint's actions, for its menu and its detail scene. */
export const useWaypointActions = (onDeleted?: () => void) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { goToWaypoint } = useGoTo();
  const { shareLocation } = useLocationSharing();
  const { exportGpx } = useExportGpx();
  const { mutate: deleteWaypoints } = useDeleteWaypoints();

  return (waypoint: Waypoint) => {
    const { id: waypointId, name, lat, lon, altM } = waypoint;
    const position = { lat, lon };

    return {
      goTo: {
        label: t('Go to'),
        icon: 'navigate-outline',
        onPress: () => goToWaypoint(waypoint),
      },
      showOnMap: {
        label: t('Show on map'),
        icon: 'map-outline',
        onPress: () =>
          navigation.navigate(
            'Tabs',
            { screen: 'Map', params: { center: position, name, waypointId } },
            { pop: true },
          ),
      },
      showWeather: {
        label: t('Weather'),
        icon: 'partly-sunny-outline',
        onPress: () =>
          navigation.navigate(
            'Tabs',
            { screen: 'Weather', params: { point: { name, lat, lon, altM } } },
            { pop: true },
          ),
      },
      addOffset: {
        label: t('Offset from this place'),
        icon: 'resize-outline',
        onPress: () => navigation.navigate('WaypointOffset', { waypointId }),
      },
      edit: {
        label: t('Edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('WaypointEditor', { waypointId }),
      },
      share: {
        label: t('Share'),
        icon: 'share-outline',
        onPress: () => shareLocation({ kind: 'point', position, name }),
      },
      exportGpx: {
        label: t('Export GPX'),
        icon: 'document-outline',
        onPress: () => exportGpx({ waypoints: [waypoint], title: name }),
      },
      delete: {
        label: t('Delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteWaypoints([waypoint], { onSuccess: onDeleted }),
      },
    } satisfies Record<string, MenuAction>;
  };
};
