import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useLocationSharing } from '~/hooks/useLocationSharing';
import { useSaveWaypoint } from '~/hooks/useSaveWaypoint';
import { useSetting } from '~/hooks/useSettings';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { useWaypoints } from '~/hooks/useWaypoints';
import { formatCoordinates } from '~/lib/geo/formatCoordinates';
import type { MapPoint } from '~/lib/map/mapState';
import type { Waypoint } from '~/lib/waypoints/types';
import { CARD_RADIUS } from '~/util/theme';
import { Button } from '~/views/components/Button';
import { IconButton } from '~/views/components/IconButton';
import { Text } from '~/views/components/Text';

import { Attribution } from './Attribution';
import { CrossDistance } from './CrossDistance';
import { getFloatingStyle, MARGIN, MAX_CARD_FONT_SCALE } from './layout';
import { PlaceTitle } from './PlaceTitle';
import { usePlaceLookup, type PlaceLookup } from './usePlaceLookup';

/** Google's and Apple's terms require their logo, at the bottom of the map, to stay visible. */
const MAP_LOGO_CLEARANCE = 32;

interface Props {
  point: MapPoint;
  /** The waypoint at `point`, if there is one. */
  waypoint: Waypoint | undefined;
  /** Below the map instead of over it. */
  isDocked: boolean;
}

const usePlace = (point: MapPoint, waypoint?: Waypoint): PlaceLookup => {
  const { t } = useTranslation();
  const name = waypoint?.name ?? point.name;
  const address = waypoint ? t('Saved in Places') : (point.address ?? '');
  const lookup = usePlaceLookup(point, name === undefined);

  return name === undefined ? lookup : { status: 'named', name, address };
};

export const CrossCard = ({ point, waypoint, isDocked }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const coordFormat = useSetting('coordFormat');
  const place = usePlace(point, waypoint);
  const { sendSms, shareLocation } = useLocationSharing();
  const { saveWaypoint, goToPosition, goToWaypoint } = useSaveWaypoint();
  const { isFetching: isReadingWaypoints } = useWaypoints();
  const [isSaving, setIsSaving] = useState(false);

  const name = place.status === 'named' ? place.name : null;
  const draft = { lat: point.lat, lon: point.lon, name };
  const buttonProps = {
    size: hasLargeText ? 'small' : 'regular',
    style: styles.button,
  } as const;
  const hasButtonIcons = !hasLargeText;

  const savePoint = () => {
    setIsSaving(true);
    void saveWaypoint(draft).then(() => setIsSaving(false));
  };

  return (
    <View
      testID="cross-card"
      style={[styles.card, isDocked ? styles.docked : styles.floating]}
    >
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.titleRow}>
          <PlaceTitle place={place} />
          {!waypoint && (
            <IconButton
              icon="flag-outline"
              label={t('Save place')}
              isDisabled={isSaving || isReadingWaypoints}
              onPress={savePoint}
              style={styles.saveButton}
            />
          )}
        </View>
        <Text
          testID="cross-coordinates"
          weight="medium"
          isTabular
          maxFontScale={MAX_CARD_FONT_SCALE}
        >
          {formatCoordinates(point, coordFormat)}
        </Text>
        <CrossDistance position={point} />
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          variant="secondary"
          icon={hasButtonIcons ? 'chatbubble-outline' : undefined}
          label={t('SMS')}
          onPress={() => sendSms({ kind: 'point', position: point, name })}
        />
        <Button
          {...buttonProps}
          variant="secondary"
          icon={hasButtonIcons ? 'share-outline' : undefined}
          label={t('Share')}
          onPress={() =>
            shareLocation({ kind: 'point', position: point, name })
          }
        />
        <Button
          {...buttonProps}
          icon={hasButtonIcons ? 'navigate' : undefined}
          label={t('Go to')}
          onPress={() =>
            waypoint ? goToWaypoint(waypoint) : goToPosition(draft)
          }
        />
      </View>
      <Attribution />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    ...getFloatingStyle(colors),
    gap: 6,
    paddingHorizontal: 14,
    paddingTop: 8,
    paddingBottom: 6,
  },
  floating: {
    marginHorizontal: MARGIN,
    marginBottom: MAP_LOGO_CLEARANCE,
    borderRadius: CARD_RADIUS,
  },
  docked: { maxHeight: '55%', borderLeftWidth: 0, borderRightWidth: 0 },
  titleRow: { minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  saveButton: { alignItems: 'flex-end' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 2 },
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 8 },
}));
