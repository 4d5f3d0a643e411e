import { useTranslation } from 'react-i18next';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useAppSelector } from '~/store/hooks';

import { StatisticCard } from './StatisticCard';

export const AltitudeCard = () => {
  const { t } = useTranslation();
  const { formatAltitude } = useUnitFormatter();
  const altM = useAppSelector(state => state.location.fix?.altM ?? null);
  const minAltM = useAppSelector(state => state.trip.stats.minAltM);
  const maxAltM = useAppSelector(state => state.trip.stats.maxAltM);

  return (
    <StatisticCard
      label={t('Altitude')}
      measurement={formatAltitude(altM)}
      detail={t('Min {{min}} · Max {{max}}', {
        min: formatAltitude(minAltM).value,
        max: formatAltitude(maxAltM).value,
      })}
    />
  );
};
