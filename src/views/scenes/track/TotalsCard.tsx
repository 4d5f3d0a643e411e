import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import type { Track } from '~/lib/tracks/types';
import { estimateWalkingTimeS } from '~/lib/tracks/walkingTime';
import { formatDuration } from '~/util/duration';
import { Card } from '~/views/components/Card';
import { Reading } from '~/views/components/Reading';

import { useIsNarrow } from './useCardWidth';

/** The estimate is rough, so it is given in 5 minutes, and in hours from 10 on. Days would include the nights. */
function formatWalkingTime(durationS: number, t: TFunction): string {
  const minutes = Math.max(Math.round(durationS / 300), 1) * 5;
  return minutes < 600 && minutes % 60 !== 0
    ? formatDuration(minutes * 60, t)
    : t('{{hours}} h', { hours: Math.round(minutes / 60) });
}

export const TotalsCard = ({ track }: { track: Track }) => {
  const { t } = useTranslation();
  const { formatDistance, formatAltitude } = useUnitFormatter();
  const { lengthM, heights } = track;
  const style = useIsNarrow() && styles.half;

  return (
    <Card style={styles.card}>
      <Reading label={t('Length')} {...formatDistance(lengthM)} style={style} />
      <Reading
        label={t('Ascent')}
        {...formatAltitude(heights?.ascentM ?? null)}
        style={style}
      />
      <Reading
        label={t('Descent')}
        {...formatAltitude(heights?.descentM ?? null)}
        style={style}
      />
      <Reading
        label={t('Walking')}
        value={formatWalkingTime(estimateWalkingTimeS(lengthM, heights), t)}
        style={style}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 8,
    paddingVertical: 12,
  },
  half: { minWidth: '50%' },
});
