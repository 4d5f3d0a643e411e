import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { useSaveWaypoint, useUpdateWaypoint } from '~/hooks/data/waypoints';
import type { StackRoutes } from '~/views/navigation/routes';
import { WaypointLoader } from '~/views/scenes/waypoints/WaypointLoader';

import { WaypointForm } from './WaypointForm';

export const WaypointEditorScene = ({
  route: { params },
}: NativeStackScreenProps<StackRoutes, 'WaypointEditor'>) => {
  const addition = useSaveWaypoint();
  const update = useUpdateWaypoint();

  if (!params) {
    return (
      <WaypointForm isPending={addition.isPending} onSave={addition.mutate} />
    );
  }
  return (
    <WaypointLoader waypointId={params.waypointId}>
      {waypoint => (
        <WaypointForm
          waypoint={waypoint}
          isRenaming={params.isRenaming}
          isPending={update.isPending}
          onSave={(values, options) =>
            update.mutate({ ...waypoint, ...values }, options)
          }
        />
      )}
    </WaypointLoader>
  );
};
