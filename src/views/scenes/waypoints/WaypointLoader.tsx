import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWaypoint } from '~/hooks/data/waypoints';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import type { Waypoint } from '~/lib/waypoints/types';
import { EmptyState } from '~/views/components/EmptyState';
import { Form } from '~/views/components/Form';
import { Skeleton } from '~/views/components/Skeleton';

import { LoadFailure } from './LoadFailure';

interface Props {
  waypointId: string;
  children: (waypoint: Waypoint) => ReactNode;
}

/** Renders the loading, failed and deleted states of a scene about one waypoint. */
export const WaypointLoader = ({ waypointId, children }: Props) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data, error, isFetching, refetch } = useWaypoint(waypointId);

  if (data) return children(data);
  if (isFetching) {
    return (
      <Form>
        <Skeleton width={64} height={16} />
        <Skeleton height={48} />
      </Form>
    );
  }
  if (error) {
    return <LoadFailure error={error} onRetry={() => void refetch()} />;
  }
  return (
    <EmptyState
      icon="flag-outline"
      title={t('This place has been deleted')}
      action={{ label: t('Done'), onPress: navigation.goBack }}
    />
  );
};
