import { useTranslation } from 'react-i18next';

import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import { formatCoordinatesForDisplay } from '~/lib/geo/formatCoordinates';
import { COORDINATE_FORMATS } from '~/lib/geo/types';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';

import { MenuRow } from './MenuRow';

const SAMPLE_POSITION = { lat: 51.5, lon: -0.12 };

export const CoordinateFormatRow = () => {
  const { t } = useTranslation();
  const coordFormat = useSetting('coordFormat');
  const changeSettings = useChangeSettings();
  const reading = useAppSelector(selectPositionReading);

  // A stale or coarse fix would pass for the user's position, since the row shows no age or accuracy.
  const sample =
    reading && !reading.isStale && !reading.isCoarse
      ? formatCoordinatesForDisplay(reading, coordFormat)
      : t('Example: {{coordinates}}', {
          coordinates: formatCoordinatesForDisplay(
            SAMPLE_POSITION,
            coordFormat,
          ),
        });

  return (
    <MenuRow
      label={t('Coordinates')}
      options={COORDINATE_FORMATS.map(value => ({
        value,
        label: value === 'NATIONAL' ? t('National grid') : value,
      }))}
      description={sample}
      selectedValue={coordFormat}
      onSelect={value => changeSettings({ coordFormat: value })}
    />
  );
};
