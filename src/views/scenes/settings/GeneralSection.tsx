import { useTranslation } from 'react-i18next';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import {
  DEFAULT_GEOCODER_URL,
  LANGUAGES,
  type Language,
} from '~/lib/settings/schema';
import { ListRow } from '~/views/components/ListRow';
import { ListSection } from '~/views/components/ListSection';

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
  const showMenu = useActionMenu();
  const selectedLanguage = useSetting('language');
  const geocoderUrl = useSetting('geocoderUrl');
  const changeSettings = useChangeSettings();

  const getLanguageLabel = (language: Language | null) =>
    language === null ? t('Device language') : LANGUAGE_NAMES[language];

  const openLanguageMenu = () =>
    showMenu({
      title: t('Language'),
      actions: [null, ...LANGUAGES].map(language => ({
        label: getLanguageLabel(language),
        icon:
          language === selectedLanguage
            ? 'radio-button-on'
            : 'radio-button-off',
        onPress: () => changeSettings({ language }),
      })),
    });

  return (
    <ListSection title={t('General')}>
      <ListRow
        label={t('Language')}
        value={getLanguageLabel(selectedLanguage)}
        icon="chevron-forward"
        onPress={openLanguageMenu}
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
