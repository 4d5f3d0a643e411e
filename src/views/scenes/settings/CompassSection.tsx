import { useTranslation } from 'react-i18next';

import { useHasGyroscope } from '~/hooks/data/sensors';
import { useLanguage, useTimeFormatter } from '~/hooks/useFormatters';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import { useTimeMs } from '~/hooks/useTimeMs';
import { useAppSelector } from '~/store/hooks';
import {
  selectDisplayNorth,
  selectOldDeclinationTimeMs,
} from '~/store/selectors';
import { formatCompassPoint } from '~/util/direction';
import { MINUTE_MS } from '~/util/time';
import { formatNumber, MISSING_VALUE } from '~/util/units';
import { ListRow } from '~/views/components/ListRow';
import { ListSection } from '~/views/components/ListSection';
import { SwitchRow } from '~/views/components/SwitchRow';

const GyroscopeRow = () => {
  const { t } = useTranslation();
  const gyroscopeAssist = useSetting('gyroscopeAssist');
  const changeSettings = useChangeSettings();
  const hasGyroscope = useHasGyroscope();

  return hasGyroscope ? (
    <SwitchRow
      label={t('Gyroscope assist')}
      description={t('A steadier heading near metal')}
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
  const { formatLocalTime } = useTimeFormatter();
  const nowMs = useTimeMs(MINUTE_MS);
  const oldTimeMs = useAppSelector(state =>
    selectOldDeclinationTimeMs(state, nowMs),
  );
  const value =
    declinationDeg === null
      ? MISSING_VALUE
      : `${formatNumber(Math.abs(declinationDeg), 1, language)}° ${formatCompassPoint(declinationDeg < 0 ? 270 : 90, t)}`;

  return oldTimeMs === null ? (
    <ListRow label={t('Declination here')} value={value} />
  ) : (
    <ListRow
      label={t('Declination')}
      description={t('At your position on {{date}}', {
        date: formatLocalTime(oldTimeMs, 'date'),
      })}
      value={value}
    />
  );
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
