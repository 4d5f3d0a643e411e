import { useTranslation } from 'react-i18next';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { getAverageSpeedMs } from '~/lib/stats/stats';
import { useAppSelector } from '~/store/hooks';
import { selectHasStats, selectSpeedMs } from '~/store/selectors';

import { StatisticCard } from './StatisticCard';

export const SpeedCard = () => {
  const { t } = useTranslation();
  const { formatSpeed } = useUnitFormatter();
  const speedMs = useAppSelector(selectSpeedMs);
  const stats = useAppSelector(state => state.trip.stats);
  const hasStats = useAppSelector(selectHasStats);

  return (
    <StatisticCard
      label={t('Speed')}
      measurement={formatSpeed(speedMs)}
      detail={t('Max {{max}} · Avg {{average}}', {
        max: formatSpeed(hasStats ? stats.maxSpeedMs : null).value,
        average: formatSpeed(getAverageSpeedMs(stats)).value,
      })}
    />
  );
};
