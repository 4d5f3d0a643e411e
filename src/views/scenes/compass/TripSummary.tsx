import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useTimeFormatter, useUnitFormatter } from '~/hooks/useFormatters';
import { useTimeMs } from '~/hooks/useTimeMs';
import { useServices } from '~/services/context';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectHasStats } from '~/store/selectors';
import { statsReset } from '~/store/trip';
import { MINUTE_MS } from '~/util/time';
import { joinMeasurement } from '~/util/units';
import { Button } from '~/views/components/Button';
import { Text } from '~/views/components/Text';

export const TripSummary = () => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const showMenu = useActionMenu();
  const { formatDistance } = useUnitFormatter();
  const { formatPastTime } = useTimeFormatter();
  const nowMs = useTimeMs(MINUTE_MS);
  const { distanceM, startedAt } = useAppSelector(state => state.trip.stats);
  const hasStats = useAppSelector(selectHasStats);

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
    <View style={styles.row}>
      <Text variant="secondary" color="textMuted" isTabular>
        {hasStats
          ? t('{{distance}} since {{time}}', {
              distance: joinMeasurement(formatDistance(distanceM)),
              time: formatPastTime(Date.parse(startedAt), nowMs),
            })
          : t('Distance —')}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('Reset stats')}
        onPress={confirmReset}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 4,
  },
});
