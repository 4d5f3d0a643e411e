import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useWaypoints } from '~/hooks/useWaypoints';
import type { StackRoutes } from '~/views/navigation/routes';
import { EmptyState } from '~/views/components/EmptyState';
import { Form } from '~/views/components/Form';
import { Skeleton } from '~/views/components/Skeleton';
import { LoadFailure } from '~/views/scenes/waypoints/LoadFailure';

import { AddForm } from './AddForm';
import { RenameForm } from './RenameForm';

const StoredWaypointEditor = ({ waypointId }: { waypointId: string }) => {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useWaypoints();
  const waypoint = data?.find(({ id }) => id === waypointId);

  if (waypoint) return <RenameForm waypoint={waypoint} />;
  if (isFetching) {
    return (
      <Form>
        <Skeleton width={64} height={16} />
        <Skeleton height={48} />
      </Form>
    );
  }
  if (error)
    return <LoadFailure error={error} onRetry={() => void refetch()} />;
  return (
    <EmptyState icon="flag-outline" title={t('This place has been deleted')} />
  );
};

export const WaypointEditorScene = ({
  route,
}: NativeStackScreenProps<StackRoutes, 'WaypointEditor'>) =>
  route.params ? (
    <StoredWaypointEditor waypointId={route.params.waypointId} />
  ) : (
    <AddForm />
  );
