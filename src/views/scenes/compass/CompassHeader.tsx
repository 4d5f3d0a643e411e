import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useNorthReference } from '~/hooks/useNorthReference';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import { useTheme } from '~/hooks/useTheme';
import { useToast } from '~/hooks/useToast';
import { Chip } from '~/views/components/Chip';
import { Header, MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import type { IconName } from '~/views/components/Icon';
import { IconButton } from '~/views/components/IconButton';

/** The width that the controls need in every language, at the default text size. */
const WIDTH_WITH_ICONS = 384;
const WIDTH_WITHOUT_ICONS = 320;

/** Returns the props with which three chips fit the header. */
const useChipProps = (icon: IconName) => {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useTheme();
  const hasIcon = width >= WIDTH_WITH_ICONS * fontScale;

  return {
    icon: hasIcon ? icon : undefined,
    maxFontScale: Math.min(
      Math.max(width / WIDTH_WITHOUT_ICONS, 1),
      MAX_BAR_FONT_SCALE,
    ),
    style: styles.chip,
  };
};

const PlacesChip = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Chip
      {...useChipProps('flag')}
      label={t('Places')}
      onPress={() => navigation.navigate('Waypoints')}
    />
  );
};

const SunMoonChip = () => {
  const { t } = useTranslation();
  const showSunMoon = useSetting('showSunMoon');
  const changeSettings = useChangeSettings();

  return (
    <Chip
      {...useChipProps(showSunMoon ? 'sunny' : 'sunny-outline')}
      role="switch"
      aria-checked={showSunMoon}
      label={t('Sun/Moon')}
      isFilled={showSunMoon}
      onPress={() => changeSettings({ showSunMoon: !showSunMoon })}
    />
  );
};

const NorthChip = () => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { reference, labels, selectReference } = useNorthReference();

  const switchNorth = () => {
    const isAccepted = selectReference(
      reference === 'true' ? 'magnetic' : 'true',
    );
    if (!isAccepted) showToast({ message: t('True north needs location') });
  };

  return (
    <Chip
      {...useChipProps('swap-horizontal')}
      aria-label={t('North: {{reference}}', { reference: labels[reference] })}
      label={labels[reference]}
      onPress={switchNorth}
    />
  );
};

export const CompassHeader = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Header
      left={
        <>
          {/* The chips leave no room for a title, so only a screen reader gets one. */}
          <View
            accessible
            role="heading"
            aria-label="Northmark"
            style={styles.title}
          />
          <PlacesChip />
        </>
      }
      right={
        <>
          <SunMoonChip />
          <NorthChip />
          <IconButton
            icon="keypad-outline"
            label={t('Set bearing')}
            color="onPrimary"
            onPress={() => navigation.navigate('BearingEditor')}
          />
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  title: { width: 4, alignSelf: 'stretch' },
  chip: { flexShrink: 1, marginHorizontal: 2 },
});
