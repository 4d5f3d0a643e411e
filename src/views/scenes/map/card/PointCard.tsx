import { useTranslation } from 'react-i18next';

import { useGoTo } from '~/hooks/useGoTo';
import { useSetting } from '~/hooks/useSettings';
import { formatCoordinatesForDisplay } from '~/lib/geo/formatCoordinates';
import type { MapPoint } from '~/lib/map/mapState';
import type { Waypoint } from '~/lib/waypoints/types';

import { CardLayout } from './CardLayout';
import { CardTitle, CardTitleSkeleton } from './CardTitle';
import { SaveButton } from './SaveButton';
import { usePlaceLookup } from './usePlaceLookup';

interface Props {
  point: MapPoint;
  /** The waypoint at `point`, if there is one. */
  waypoint: Waypoint | undefined;
}

/** The name, if there is one, and a second line with the address or the reason why there is none. */
const usePointName = ({ point, waypoint }: Props) => {
  const { t } = useTranslation();
  const knownName = waypoint?.name ?? point.name;
  const lookup = usePlaceLookup(knownName === undefined ? point : null);

  if (waypoint) return { name: waypoint.name, subtitle: t('Saved in Places') };
  if (knownName !== undefined)
    return { name: knownName, subtitle: point.address };
  if (lookup.status === 'named')
    return { name: lookup.name, subtitle: lookup.address };
  if (lookup.status === 'loading') return { name: null, isLoading: true };

  const reasons = {
    unnamed: t('Nothing here has a name'),
    offline: t('Its name needs a connection'),
    failed: t('Its name could not be looked up'),
  };
  return { name: null, subtitle: reasons[lookup.status] };
};

/** The point under the cross. It is never sent as the user's location, wherever it lies. */
export const PointCard = ({ point, waypoint }: Props) => {
  const { t } = useTranslation();
  const { goToPosition, goToWaypoint } = useGoTo();
  const coordFormat = useSetting('coordFormat');
  const { name, subtitle, isLoading } = usePointName({ point, waypoint });
  const title = name ?? t('Selected point');
  const position = { lat: point.lat, lon: point.lon };

  return (
    <CardLayout
      title={
        isLoading ? (
          <CardTitleSkeleton />
        ) : (
          <CardTitle title={title} subtitle={subtitle} />
        )
      }
      location={{ kind: 'point', position, name }}
      weatherParams={{
        point: {
          ...position,
          name: name ?? formatCoordinatesForDisplay(position, coordFormat),
          altM: waypoint?.altM ?? null,
        },
      }}
      saveButton={
        !waypoint && <SaveButton readDraft={() => ({ ...position, name })} />
      }
      onGoTo={() =>
        waypoint
          ? goToWaypoint(waypoint)
          : goToPosition({ ...position, name: title })
      }
    />
  );
};
