import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import {
  DEFAULT_GEOCODER_URL,
  LANGUAGES,
  type Language,
} from '~/lib/settings/schema';
import { ListRow } from '~/views/components/ListRow';
import { ListSection } from '~/views/components/ListSection';

import { MenuRow } from './MenuRow';

/** Each language is named in itself, so that its speakers can find it. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

export const GeneralSection = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const selectedLanguage = useSetting('language');
  const geocoderUrl = useSetting('geocoderUrl');
  const changeSettings = useChangeSettings();

  return (
    <ListSection title={t('General')}>
      <MenuRow
        label={t('Language')}
        options={[
          { value: null, label: t('Device language') },
          ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        selectedValue={selectedLanguage}
        onSelect={language => changeSettings({ language })}
      />
      <ListRow
        label={t('Search server')}
        value={
          geocoderUrl === DEFAULT_GEOCODER_URL ? 'OpenStreetMap' : t('Custom')
        }
        icon="chevron-forward"
        onPress={() => navigation.navigate('GeocoderServerEditor')}
      />
      <ListRow
        label={t('About')}
        icon="chevron-forward"
        onPress={() => navigation.navigate('About')}
      />
    </ListSection>
  );
};
