import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useWaypoints } from '~/hooks/data/waypoints';
import { useAppSelector } from '~/store/hooks';
import { Banner, type BannerProps } from '~/views/components/Banner';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';

const useMapNotice = (): BannerProps | null => {
  const { t } = useTranslation();
  const isOnline = useAppSelector(state => state.system.isOnline);
  const locationNotice = useLocationNotice();
  const waypoints = useWaypoints();

  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      title: t('Offline – the map may not load'),
    };
  }
  if (locationNotice) return locationNotice;
  if (!waypoints.isError) return null;

  return {
    icon: 'alert-circle-outline',
    title: t('Your places could not be loaded'),
    action: { label: t('Try again'), onPress: () => void waypoints.refetch() },
  };
};

/** It is part of the sheet, so it cannot cover the cross. "Follow me" repeats the location notice. */
export const MapNotice = memo(function MapNotice() {
  const notice = useMapNotice();
  const isActive = useIsSceneActive();

  // A banner announces itself, which it must not do from another tab.
  if (notice === null || !isActive) return null;

  return (
    <Banner
      {...notice}
      maxFontScale={MAX_BAR_FONT_SCALE}
      style={styles.banner}
    />
  );
});

const styles = StyleSheet.create({
  banner: { minHeight: 32, marginBottom: 6 },
});
