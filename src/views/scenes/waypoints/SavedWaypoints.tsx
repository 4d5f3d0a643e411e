import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWaypoints } from '~/hooks/data/waypoints';
import { useActionMenu } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import type { Waypoint } from '~/lib/waypoints/types';
import { SCREEN_MARGIN } from '~/util/theme';
import { Banner } from '~/views/components/Banner';
import { Button } from '~/views/components/Button';
import { EmptyState } from '~/views/components/EmptyState';
import { useStartImport } from '~/views/scenes/tracks/useStartImport';

import { LoadFailure } from './LoadFailure';
import type { Selection } from './useSelection';
import { useWaypointActions } from './useWaypointActions';
import { WaypointList } from './WaypointList';
import { WaypointsSkeleton } from './WaypointsSkeleton';

const NoWaypoints = () => {
  const { t } = useTranslation();
  const startImport = useStartImport();

  return (
    <EmptyState
      icon="flag-outline"
      title={t('No places yet')}
      message={t(
        'Save the car, the camp or the mooring, and be guided back with no signal.',
      )}
    >
      <Button
        variant="text"
        icon="download-outline"
        label={t('Import GPX')}
        onPress={startImport}
      />
    </EmptyState>
  );
};

/** Counts how often `length` has grown. */
const useAdditionCount = (length: number) => {
  const [state, setState] = useState({ length, count: 0 });
  if (length !== state.length) {
    setState({ length, count: state.count + Number(length > state.length) });
  }
  return state.count;
};

export const SavedWaypoints = ({ selection }: { selection: Selection }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();
  const getActions = useWaypointActions();
  const { data: waypoints, error, refetch } = useWaypoints();
  const additionCount = useAdditionCount(waypoints?.length ?? 0);

  const retry = () => void refetch();

  const openDetail = ({ id }: Waypoint) =>
    navigation.navigate('Waypoint', { waypointId: id });

  const openMenu = (waypoint: Waypoint) => {
    const actions = getActions(waypoint);
    showMenu({
      title: waypoint.name,
      actions: [
        actions.goTo,
        actions.showOnMap,
        actions.showWeather,
        actions.edit,
        actions.share,
        {
          label: t('Select'),
          icon: 'checkmark-circle-outline',
          onPress: () => selection.selectOnly([waypoint]),
        },
        actions.delete,
      ],
    });
  };

  if (!waypoints) {
    return error ? (
      <LoadFailure error={error} onRetry={retry} />
    ) : (
      <WaypointsSkeleton />
    );
  }

  return (
    <>
      {error && (
        <Banner
          icon="alert-circle-outline"
          title={t('This list may be out of date')}
          message={describeStorageError(error, t)}
          action={{ label: t('Try again'), onPress: retry }}
          style={styles.banner}
        />
      )}
      {waypoints.length > 0 ? (
        <WaypointList
          // A new key resets the filter and the scroll offset, either of which could hide a new waypoint.
          key={additionCount}
          waypoints={waypoints}
          selection={selection}
          onPress={selection.ids ? selection.toggleWaypoint : openDetail}
          onLongPress={selection.ids ? undefined : openMenu}
        />
      ) : (
        <NoWaypoints />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
});
