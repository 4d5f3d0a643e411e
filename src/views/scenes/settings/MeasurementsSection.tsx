import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useNorthReference } from '~/hooks/useNorthReference';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import { NORTH_REFERENCES } from '~/lib/geo/types';
import { TEMPERATURE_UNITS, UNIT_SYSTEMS } from '~/lib/settings/schema';
import { ListSection } from '~/views/components/ListSection';

import { ChoiceRow } from './ChoiceRow';
import { CoordinateFormatRow } from './CoordinateFormatRow';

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
