import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '~/hooks/useFormatters';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import { useServices } from '~/services/context';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import { formatCompassPoint } from '~/util/direction';
import { formatNumber, MISSING_VALUE } from '~/util/units';
import { ListRow } from '~/views/components/ListRow';
import { ListSection } from '~/views/components/ListSection';
import { SwitchRow } from '~/views/components/SwitchRow';

const GyroscopeRow = () => {
  const { t } = useTranslation();
  const { motion } = useServices();
  const gyroscopeAssist = useSetting('gyroscopeAssist');
  const changeSettings = useChangeSettings();
  const { data: hasGyroscope = true } = useQuery({
    queryKey: ['hasGyroscope'],
    queryFn: () => motion.hasGyroscope(),
    staleTime: Infinity,
  });

  return hasGyroscope ? (
    <SwitchRow
      label={t('Gyroscope assist')}
      description={t('A steadier heading that resists nearby metal')}
      isOn={gyroscopeAssist}
      onChange={isOn => changeSettings({ gyroscopeAssist: isOn })}
    />
  ) : (
    <ListRow
      label={t('Gyroscope assist')}
      description={t('This device has no gyroscope')}
    />
  );
};

const DeclinationRow = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { declinationDeg } = useAppSelector(selectDisplayNorth);
  const value =
    declinationDeg === null
      ? MISSING_VALUE
      : `${formatNumber(Math.abs(declinationDeg), 1, language)}° ${formatCompassPoint(declinationDeg < 0 ? 270 : 90, t)}`;

  return <ListRow label={t('Declination here')} value={value} />;
};

export const CompassSection = () => {
  const { t } = useTranslation();

  return (
    <ListSection title={t('Compass')}>
      <GyroscopeRow />
      <DeclinationRow />
    </ListSection>
  );
};
