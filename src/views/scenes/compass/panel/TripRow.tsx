import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useUnitFormatter } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import { useServices } from '~/services/context';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectHasStats, selectIsRecording } from '~/store/selectors';
import { statsReset } from '~/store/trip';
import { formatDuration } from '~/util/duration';
import { joinMeasurement } from '~/util/units';
import { Button } from '~/views/components/Button';
import { Text } from '~/views/components/Text';
import { RecordControl } from '~/views/recording/RecordControl';
import { RecordingSummary } from '~/views/recording/RecordingSummary';

const TripSummary = () => {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const { totalDistanceM, countedSeconds } = useAppSelector(
    state => state.trip.stats,
  );
  const hasStats = useAppSelector(selectHasStats);
  const isPaused = useAppSelector(state => state.trip.isPausedByCoarseFix);

  return (
    <>
      <Text variant="secondary" color="textMuted" isTabular>
        {hasStats
          ? t('{{distance}} in {{duration}}', {
              distance: joinMeasurement(formatDistance(totalDistanceM)),
              duration: formatDuration(countedSeconds, t),
            })
          : t('Distance —')}
      </Text>
      {isPaused && (
        <Text variant="caption" color="warning">
          {t('Paused: weak GPS')}
        </Text>
      )}
    </>
  );
};

const ResetButton = () => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const showMenu = useActionMenu();

  const confirmReset = () =>
    showMenu({
      title: t('Start a new trip?'),
      message: t(
        'Distance, speed and altitude statistics start again from zero.',
      ),
      actions: [
        {
          label: t('Reset'),
          icon: 'refresh',
          isDestructive: true,
          onPress: () => dispatch(statsReset({ timeMs: clock.getTimeMs() })),
        },
      ],
    });

  return (
    <Button
      variant="text"
      size="small"
      label={t('Reset stats')}
      onPress={confirmReset}
    />
  );
};

export const TripRow = () => {
  const { fontScale, hasLargeText } = useTheme();
  const isRecording = useAppSelector(selectIsRecording);

  return (
    <View style={[styles.row, { columnGap: 8 * fontScale }]}>
      <View style={hasLargeText ? styles.summaryAbove : styles.summaryBeside}>
        {isRecording ? <RecordingSummary /> : <TripSummary />}
      </View>
      <RecordControl />
      <ResetButton />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    // Aligns the last button's text, not its touch area, with the panel's edge.
    marginRight: -4,
  },
  summaryBeside: { flex: 1 },
  summaryAbove: { width: '100%', paddingTop: 8 },
});
