import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import type { Track } from '~/lib/tracks/types';
import { ListRow } from '~/views/components/ListRow';
import { ListSection } from '~/views/components/ListSection';

export const TrackLinks = ({ track }: { track: Track }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: trackId, name, heights } = track;

  return (
    <ListSection style={styles.section}>
      <ListRow
        leadingIcon="map-outline"
        label={t('Show on map')}
        icon="chevron-forward"
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Map', params: { trackId } },
            { pop: true },
          )
        }
      />
      {heights && (
        <ListRow
          leadingIcon="partly-sunny-outline"
          label={t('Weather at the highest point')}
          icon="chevron-forward"
          onPress={() =>
            navigation.navigate(
              'Tabs',
              {
                screen: 'Weather',
                params: { point: { name, ...heights.highestPoint } },
              },
              { pop: true },
            )
          }
        />
      )}
    </ListSection>
  );
};

const styles = StyleSheet.create({
  section: { marginHorizontal: 0 },
});
