import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useTrack, useTrackShape } from '~/hooks/data/tracks';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { SCREEN_MARGIN } from '~/util/theme';
import { EmptyState } from '~/views/components/EmptyState';
import type { StackRoutes } from '~/views/navigation/routes';

import { FollowBar } from './FollowBar';
import { OutlineCard } from './OutlineCard';
import { ProfileCard } from './ProfileCard';
import { TotalsCard } from './TotalsCard';
import { TrackLinks } from './TrackLinks';
import { TrackMenuButton } from './TrackMenuButton';

export const TrackScene = ({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'Track'>) => {
  const { t } = useTranslation();
  const trackQuery = useTrack(route.params.trackId);
  const shapeQuery = useTrackShape(route.params.trackId);
  const track = trackQuery.data;
  const failedQuery = [trackQuery, shapeQuery].find(({ error }) => error);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: track?.name ?? t('Track'),
      headerRight: () => track && <TrackMenuButton track={track} />,
    });
  }, [navigation, t, track]);

  if (failedQuery) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('The track could not be loaded')}
        message={describeStorageError(failedQuery.error, t)}
        action={{
          label: t('Try again'),
          onPress: () => void failedQuery.refetch(),
        }}
      />
    );
  }
  if (track === null) {
    return (
      <EmptyState
        icon="trail-sign-outline"
        title={t('This track has been deleted')}
        action={{ label: t('Close'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <OutlineCard trackId={route.params.trackId} shape={shapeQuery.data} />
        {track && (
          <>
            <TotalsCard track={track} />
            <ProfileCard track={track} shape={shapeQuery.data} />
            <TrackLinks track={track} />
          </>
        )}
      </ScrollView>
      {track && <FollowBar track={track} />}
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: 8, padding: SCREEN_MARGIN },
});
