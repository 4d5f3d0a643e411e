import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTracks } from '~/hooks/data/tracks';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { createThemedStyles } from '~/hooks/useTheme';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { CARD_RADIUS, SCREEN_MARGIN } from '~/util/theme';
import { BottomBar } from '~/views/components/BottomBar';
import { Button } from '~/views/components/Button';
import { Card } from '~/views/components/Card';
import { EmptyState } from '~/views/components/EmptyState';
import { Skeleton } from '~/views/components/Skeleton';

import { THUMBNAIL_SIZE, TrackRow } from './TrackRow';
import { useStartImport } from './useStartImport';

const SKELETON_NAME_WIDTHS = [128, 96, 152];

const TrackListSkeleton = () => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card
      accessible
      aria-busy
      aria-label={t('Loading tracks')}
      style={styles.skeleton}
    >
      {SKELETON_NAME_WIDTHS.map(width => (
        <View key={width} style={styles.skeletonRow}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          <View style={styles.skeletonLabels}>
            <Skeleton width={width} height={16} />
            <Skeleton width={168} height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
};

/** Fills the Places scene below its switch, down to the bottom edge. */
export const TrackList = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const startImport = useStartImport();
  const { data: tracks, error, refetch } = useTracks();

  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('Your tracks could not be loaded')}
        message={describeStorageError(error, t)}
        action={{ label: t('Try again'), onPress: () => void refetch() }}
      />
    );
  }
  if (!tracks) return <TrackListSkeleton />;
  if (tracks.length === 0) {
    return (
      <EmptyState
        icon="trail-sign-outline"
        title={t('No tracks yet')}
        message={t(
          'Import a GPX file, or record your way on Compass, and follow it with no signal.',
        )}
        action={{ label: t('Import GPX'), onPress: startImport }}
      />
    );
  }

  return (
    <>
      <FlashList
        data={tracks}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.cell,
              index === 0 && styles.firstCell,
              index === tracks.length - 1 && styles.lastCell,
            ]}
          >
            <View style={index === 0 && styles.clippedDivider}>
              <TrackRow
                track={item}
                onPress={() =>
                  navigation.navigate('Track', { trackId: item.id })
                }
              />
            </View>
          </View>
        )}
        // By default the list follows its first visible row, which would hide a new one above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      <BottomBar style={styles.bar}>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('Import GPX')}
          onPress={startImport}
        />
      </BottomBar>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  list: { padding: SCREEN_MARGIN },
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  firstCell: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  lastCell: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  clippedDivider: { marginTop: -1 },
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  skeleton: { margin: SCREEN_MARGIN, gap: 24, paddingVertical: 12 },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  skeletonLabels: { gap: 8 },
}));
