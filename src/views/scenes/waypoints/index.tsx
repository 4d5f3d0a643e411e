import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useWaypoints } from '~/hooks/useWaypoints';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { Banner } from '~/views/components/Banner';
import { Button } from '~/views/components/Button';
import { EmptyState } from '~/views/components/EmptyState';
import { TransferButton } from '~/views/scenes/tracks/TransferButton';
import { useStartImport } from '~/views/scenes/tracks/useStartImport';

import { AddButtons } from './AddButtons';
import { LoadFailure } from './LoadFailure';
import { useWaypointMenu } from './useWaypointMenu';
import { WaypointList } from './WaypointList';
import { WaypointsSkeleton } from './WaypointsSkeleton';

const SavedWaypoints = ({ onImport }: { onImport: () => void }) => {
  const { t } = useTranslation();
  const { data: waypoints, error, refetch } = useWaypoints();
  const openMenu = useWaypointMenu();
  // A new key resets the filter and the scroll offset, either of which could hide a new waypoint.
  const [listKey, setListKey] = useState(0);

  const retry = () => void refetch();

  if (!waypoints) {
    return error ? (
      <LoadFailure error={error} onRetry={retry} />
    ) : (
      <WaypointsSkeleton />
    );
  }

  return (
    <View style={styles.scene}>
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
          key={listKey}
          waypoints={waypoints}
          onPressWaypoint={openMenu}
        />
      ) : (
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
            onPress={onImport}
            style={styles.importButton}
          />
        </EmptyState>
      )}
      <AddButtons onAdd={() => setListKey(key => key + 1)} />
    </View>
  );
};

export const WaypointsScene = () => {
  const navigation = useAppNavigation();
  const startImport = useStartImport();

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <TransferButton /> });
  }, [navigation]);

  return <SavedWaypoints onImport={startImport} />;
};

const styles = StyleSheet.create({
  scene: { flex: 1 },
  banner: { marginHorizontal: 12, marginTop: 12 },
  // The margin lets the button scroll clear of the floating buttons.
  importButton: { marginBottom: 64 },
});
