import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useNorthReference } from '~/hooks/useNorthReference';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import { formatCoordinates } from '~/lib/geo/formatCoordinates';
import { COORDINATE_FORMATS, NORTH_REFERENCES } from '~/lib/geo/types';
import { TEMPERATURE_UNITS, UNIT_SYSTEMS } from '~/lib/settings/schema';
import { useAppSelector } from '~/store/hooks';
import { ListSection } from '~/views/components/ListSection';

import { ChoiceRow } from './ChoiceRow';

const SAMPLE_POSITION = { lat: 51.5, lon: -0.12 };

const NorthRow = () => {
  const { t } = useTranslation();
  const north = useNorthReference();
  const [isRefused, setIsRefused] = useState(false);
  const isNoteShown =
    north.isTrueNorthPending || (isRefused && !north.isTrueNorthAvailable);
  const note = isNoteShown ? t('True north needs location') : undefined;
  useAnnouncement(isRefused ? note : null);

  return (
    <ChoiceRow
      label={t('North')}
      description={note}
      options={NORTH_REFERENCES.map(value => ({
        value,
        label: north.labels[value],
      }))}
      selectedValue={north.reference}
      onSelect={reference => setIsRefused(!north.selectReference(reference))}
    />
  );
};

const CoordinateFormatRow = () => {
  const { t } = useTranslation();
  const coordFormat = useSetting('coordFormat');
  const changeSettings = useChangeSettings();
  const fix = useAppSelector(state => state.location.fix);
  const coordinates = formatCoordinates(fix ?? SAMPLE_POSITION, coordFormat);

  return (
    <ChoiceRow
      label={t('Coordinates')}
      description={
        fix ? coordinates : t('Example: {{coordinates}}', { coordinates })
      }
      options={COORDINATE_FORMATS.map(value => ({ value, label: value }))}
      selectedValue={coordFormat}
      onSelect={value => changeSettings({ coordFormat: value })}
    />
  );
};

export const MeasurementsSection = () => {
  const { t } = useTranslation();
  const units = useSetting('units');
  const tempUnit = useSetting('tempUnit');
  const changeSettings = useChangeSettings();
  const unitLabels = {
    metric: t('Metric'),
    imperial: t('Imperial'),
    nautical: t('Nautical'),
  };

  return (
    <ListSection title={t('Measurements')}>
      <ChoiceRow
        label={t('Units')}
        options={UNIT_SYSTEMS.map(value => ({
          value,
          label: unitLabels[value],
        }))}
        selectedValue={units}
        onSelect={value => changeSettings({ units: value })}
      />
      <ChoiceRow
        label={t('Temperature')}
        options={TEMPERATURE_UNITS.map(value => ({
          value,
          label: `°${value}`,
        }))}
        selectedValue={tempUnit}
        onSelect={value => changeSettings({ tempUnit: value })}
      />
      <NorthRow />
      <CoordinateFormatRow />
    </ListSection>
  );
};
