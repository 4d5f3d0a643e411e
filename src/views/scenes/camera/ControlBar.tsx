import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { Icon } from '~/views/components/Icon';
import { Touchable } from '~/views/components/Touchable';

import { GalleryButton } from './GalleryButton';
import type { CameraControls } from './useCameraControls';

const SHUTTER_SIZE = 74;

interface ToggleProps {
  icon: 'moon' | 'flashlight';
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

const Toggle = ({ icon, label, isOn, isDisabled, onChange }: ToggleProps) => {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, isOn && styles.toggleOn]}
    >
      <Icon
        name={isOn ? icon : `${icon}-outline`}
        color={isOn ? 'onMediaAccent' : 'onMedia'}
      />
    </Touchable>
  );
};

interface Props {
  controls: CameraControls;
  unsavedCount: number;
  /** null disables the shutter. */
  onShutterPress: (() => void) | null;
}

export const ControlBar = ({
  controls,
  unsavedCount,
  onShutterPress,
}: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <GalleryButton unsavedCount={unsavedCount} />
      </View>
      <Touchable
        aria-label={t('Take photo')}
        disabled={onShutterPress === null}
        onPress={onShutterPress}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <View style={[styles.side, styles.toggles]}>
        <Toggle
          icon="moon"
          label={t('Night mode')}
          isOn={controls.nightMode}
          onChange={controls.setNightMode}
        />
        <Toggle
          icon="flashlight"
          label={t('Flashlight')}
          isOn={controls.isFlashlightOn}
          isDisabled={!controls.camera?.hasFlashlight}
          onChange={controls.setIsFlashlightOn}
        />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 18,
    paddingTop: 10,
    paddingBottom: 18,
  },
  side: { flex: 1, flexDirection: 'row' },
  toggles: { justifyContent: 'flex-end', gap: 8 },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.onMedia,
  },
  shutter: {
    flex: 1,
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: colors.onMedia,
  },
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.mediaSurface,
  },
  toggleOn: { backgroundColor: colors.mediaAccent },
}));
