import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenUrl } from '~/hooks/useOpenUrl';
import { useShareDiagnostics } from '~/hooks/useShareDiagnostics';
import { useServices } from '~/services/context';
import { ListRow } from '~/views/components/ListRow';
import { ListSection } from '~/views/components/ListSection';
import { NightTint } from '~/views/components/NightTint';
import { Text } from '~/views/components/Text';

const useCredits = () => {
  const { t } = useTranslation();

  return [
    {
      label: t('Weather data by Open-Meteo.com'),
      description: 'CC BY 4.0',
      url: 'https://open-meteo.com/',
    },
    {
      label: t('© OpenStreetMap contributors'),
      description: t('Place names and search, ODbL'),
      url: 'https://www.openstreetmap.org/copyright',
    },
    {
      label: 'World Magnetic Model',
      description: t('Declination, by NOAA and the British Geological Survey'),
      url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
    },
    {
      label: 'EGM96',
      description: t('Sea level, by NGA and NASA'),
      url: 'https://earth-info.nga.mil/',
    },
    {
      label: 'city-timezones',
      description: t('City suggestions, MIT licence'),
      url: 'https://github.com/kevinroberts/city-timezones',
    },
    {
      label: 'Inter',
      description: t('Typeface, SIL Open Font License'),
      url: 'https://rsms.me/inter/',
    },
  ];
};

export const AboutScene = () => {
  const { t } = useTranslation();
  const { system } = useServices();
  const insets = useSafeAreaInsets();
  const openUrl = useOpenUrl();
  const credits = useCredits();
  const shareDiagnostics = useShareDiagnostics();

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}>
      <View style={styles.identity}>
        <View style={styles.iconFrame}>
          <Image
            source={require('~assets/images/icon.png')}
            style={styles.icon}
            aria-hidden
          />
          <NightTint />
        </View>
        <Text variant="value">Northmark</Text>
        <Text variant="secondary" color="textMuted">
          {t('Version {{version}}', { version: system.appVersion })}
        </Text>
      </View>
      <ListSection title={t('Privacy')}>
        <ListRow
          label={t('No account, no tracking')}
          description={t(
            'Photos, places, tracks and settings are stored on this phone. An iPhone’s backup includes your photos, places and tracks. Your way is stored only while you record it. Open-Meteo receives your position, or that of a place or track that you choose, to about 1 km, the search server receives your searches and the positions to name, and the map provider sees the area on screen.',
          )}
        />
      </ListSection>
      <ListSection title={t('Help')}>
        <ListRow
          label={t('Share diagnostics')}
          description={t(
            'Versions, sensor rates and recent errors. No positions, names or notes.',
          )}
          icon="share-outline"
          onPress={shareDiagnostics}
        />
      </ListSection>
      <ListSection title={t('Data and credits')}>
        {credits.map(({ url, ...credit }) => (
          <ListRow
            key={url}
            role="link"
            icon="open-outline"
            onPress={() => openUrl(url)}
            {...credit}
          />
        ))}
      </ListSection>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingTop: 32 },
  iconFrame: { marginBottom: 8, borderRadius: 20, overflow: 'hidden' },
  icon: { width: 88, height: 88 },
});
