import { useTranslation } from 'react-i18next';

import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import { STAMP_FIELDS, type StampField } from '~/lib/settings/schema';
import { ListSection } from '~/views/components/ListSection';
import { SwitchRow } from '~/views/components/SwitchRow';

export const StampSection = () => {
  const { t } = useTranslation();
  const stampFields = useSetting('stampFields');
  const projectName = useSetting('projectName');
  const changeSettings = useChangeSettings();

  const labels: Record<StampField, string> = {
    placeName: t('Place name'),
    coordinates: t('Coordinates'),
    altitude: t('Altitude'),
    heading: t('Heading'),
    elevation: t('Elevation angle'),
    localTime: t('Local date and time'),
    gmt: t('GMT time'),
    project: t('Project and number'),
  };

  const switchField = (changedField: StampField, isOn: boolean) =>
    changeSettings({
      stampFields: STAMP_FIELDS.filter(field =>
        field === changedField ? isOn : stampFields.includes(field),
      ),
    });

  return (
    <ListSection
      title={t('Photo stamp')}
      footer={t(
        'Applies to new photos: a field that is off is left out of their stamp, file data and exports. Earlier photos keep theirs.',
      )}
    >
      {STAMP_FIELDS.filter(
        field => field !== 'project' || projectName !== null,
      ).map(field => (
        <SwitchRow
          key={field}
          label={labels[field]}
          isOn={stampFields.includes(field)}
          onChange={isOn => switchField(field, isOn)}
        />
      ))}
    </ListSection>
  );
};
