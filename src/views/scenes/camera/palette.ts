import { useTheme } from '~/hooks/useTheme';
import type { ThemeName } from '~/lib/settings/schema';
import type { ColorName } from '~/util/theme';

type ControlPalette = Record<'shutter' | 'activeFill' | 'onActive', ColorName>;

const FILLED: ControlPalette = {
  shutter: 'onMedia',
  activeFill: 'mediaAccent',
  onActive: 'onMediaAccent',
};

const PALETTES: Record<ThemeName, ControlPalette> = {
  classic: FILLED,
  dark: FILLED,
  nightRed: {
    shutter: 'controlFill',
    activeFill: 'controlFill',
    onActive: 'onControlFill',
  },
};

/** The camera's controls are bright, except in Night-red, where they are outlined. */
export const useControlPalette = () => {
  const { themeName, colors } = useTheme();
  const { shutter, activeFill, onActive } = PALETTES[themeName];

  return {
    shutterStyle: { backgroundColor: colors[shutter] },
    activeStyle: {
      backgroundColor: colors[activeFill],
      borderColor: colors.mediaAccent,
    },
    onActive,
  };
};
