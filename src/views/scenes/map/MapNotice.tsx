import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useAppSelector } from '~/store/hooks';
import { Banner } from '~/views/components/Banner';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';

import { MARGIN } from './layout';

/** One banner at most, so that it never reaches the cross. "Centre on me" repeats the location notice. */
export const MapNotice = memo(function MapNotice() {
  const { t } = useTranslation();
  const isActive = useIsSceneActive();
  const isOnline = useAppSelector(state => state.system.isOnline);
  const locationNotice = useLocationNotice();

  const notice = isOnline
    ? locationNotice && ({ ...locationNotice, tone: 'neutral' } as const)
    : ({
        icon: 'cloud-offline-outline',
        title: t('Offline – the map may not load'),
      } as const);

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
  banner: { marginTop: 8, marginHorizontal: MARGIN },
});
