import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StackRoutes } from '~/views/navigation/routes';
import { WaypointLoader } from '~/views/scenes/waypoints/WaypointLoader';

import { OffsetForm } from './OffsetForm';

export const WaypointOffsetScene = ({
  route: { params },
}: NativeStackScreenProps<StackRoutes, 'WaypointOffset'>) =>
  params ? (
    <WaypointLoader waypointId={params.waypointId}>
      {waypoint => <OffsetForm waypoint={waypoint} />}
    </WaypointLoader>
  ) : (
    <OffsetForm />
  );
