import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSavingCount } from '~/hooks/data/captures';
import { useLatestPhoto } from '~/hooks/data/photos';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { createThemedStyles } from '~/hooks/useTheme';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '~/util/theme';
import { Icon } from '~/views/components/Icon';
import { Touchable } from '~/views/components/Touchable';

import { GalleryButton } from './GalleryButton';
import { useControlPalette } from './palette';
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
  const { activeStyle, onActive } = useControlPalette();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.roundButton, isOn && activeStyle]}
    >
      <Icon
        name={isOn ? icon : `${icon}-outline`}
        color={isOn ? onActive : 'onMedia'}
      />
    </Touchable>
  );
};

/** It waits while a photo is being saved, because the latest photo is then still the previous one. */
const NoteButton = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: photo } = useLatestPhoto();
  const isSaving = useSavingCount() > 0;
  if (!photo) return null;

  return (
    <Touchable
      aria-label={t('Note on the last photo')}
      disabled={isSaving}
      onPress={() =>
        navigation.navigate('PhotoNoteEditor', { photoId: photo.id })
      }
      style={styles.roundButton}
    >
      <Icon name={photo.note ? 'create' : 'create-outline'} color="onMedia" />
    </Touchable>
  );
};

interface Props {
  controls: CameraControls;
  /** null disables the shutter. */
  onShutterPress: (() => void) | null;
}

export const ControlBar = ({ controls, onShutterPress }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shutterStyle } = useControlPalette();

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <GalleryButton />
        <NoteButton />
      </View>
      <Touchable
        aria-label={t('Take photo')}
        isRepeatable
        disabled={onShutterPress === null}
        onPress={onShutterPress}
        style={styles.shutterRing}
      >
        <View style={[styles.shutter, shutterStyle]} />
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
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 10,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  toggles: { justifyContent: 'flex-end' },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.onMedia,
  },
  shutter: { flex: 1, borderRadius: SHUTTER_SIZE / 2 },
  roundButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.mediaSurface,
  },
}));
