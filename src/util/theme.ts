import type { ThemeName } from '~/lib/settings/schema';

const TRANSPARENT = '#00000000';

const CLASSIC_COLORS = {
  primary: '#0B4F6C',
  /** The far end of the gradient that continues the header. */
  primaryGradientEnd: '#073549',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#B5D3E0',
  background: '#F1F4F6',
  surface: '#FFFFFF',
  border: '#DDE4E9',
  text: '#10202A',
  textMuted: '#566873',
  accent: '#0B6A92',
  onAccent: '#FFFFFF',
  shadow: '#10202A29',

  /** The fill of a tonal button or an icon's badge. It backs `accent` and `text`. */
  accentSurface: '#E2EEF4',
  /** The fill of a main button and of a switch that is on. */
  controlFill: '#0B6A92',
  onControlFill: '#FFFFFF',
  /** Visible only in Night-red, where controls are outlined instead of filled. */
  controlOutline: TRANSPARENT,
  segmentTrack: '#E6EBEF',
  segmentThumb: '#FFFFFF',
  chipOutline: '#B9C6CE',
  chipFill: '#0B6A92',
  onChipFill: '#FFFFFF',

  deviation: '#D92D20',
  deviationArc: '#D92D20',
  bearingAligned: '#12805C',
  warning: '#8A4B00',
  warningSurface: '#FFF3DC',
  dangerSurface: '#FDD9D5',
  sun: '#C97A00',
  sunOnPrimary: '#FFD27A',
  moon: '#5B6F9B',
  cold: '#3BA4D8',
  warm: '#F2A93B',

  track: '#B0219B',
  trackDone: '#7C8E9A',
  userDot: '#1A73E8',
  /** The outline that separates a dot or a line from the map. */
  mapHalo: '#FFFFFF',

  // Controls on and around a photo or the camera preview.
  mediaBackground: '#000000',
  mediaSurface: '#24282B',
  mediaScrim: '#000000A6',
  onMedia: '#FFFFFF',
  mediaAccent: '#FFC247',
  onMediaAccent: '#000000',
};

export type Colors = typeof CLASSIC_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...CLASSIC_COLORS,
  primary: '#101A21',
  primaryGradientEnd: '#070C10',
  onPrimary: '#F2F6F8',
  onPrimaryMuted: '#8FA3AF',
  background: '#070C10',
  surface: '#131E26',
  border: '#24333D',
  text: '#F2F6F8',
  textMuted: '#93A6B2',
  accent: '#5CC2EE',
  onAccent: '#06212D',
  shadow: '#00000066',
  accentSurface: '#1A323F',
  controlFill: '#5CC2EE',
  onControlFill: '#06212D',
  segmentTrack: '#1C2932',
  segmentThumb: '#2F424F',
  chipOutline: '#46555F',
  chipFill: '#5CC2EE',
  onChipFill: '#06212D',
  deviation: '#FF5A4D',
  deviationArc: '#FF5A4D',
  bearingAligned: '#3DD68C',
  warning: '#FFC247',
  warningSurface: '#2E2410',
  dangerSurface: '#451A17',
  sun: '#FFC247',
  moon: '#C3CEE8',
  track: '#F06BDB',
  userDot: '#3D8BFF',
};

const NIGHT_RED_COLORS: Colors = {
  primary: '#0D0000',
  primaryGradientEnd: '#000000',
  onPrimary: '#FF2A1A',
  onPrimaryMuted: '#EB1000',
  background: '#000000',
  surface: '#0D0000',
  border: '#3D0500',
  text: '#FF2A1A',
  textMuted: '#EB1000',
  accent: '#FF2A1A',
  onAccent: '#000000',
  shadow: '#00000066',
  accentSurface: '#0D0000',
  controlFill: '#360400',
  onControlFill: '#FF2A1A',
  controlOutline: '#B80C00',
  segmentTrack: '#000000',
  segmentThumb: '#360400',
  chipOutline: '#8F0A00',
  chipFill: '#360400',
  onChipFill: '#FF2A1A',
  deviation: '#FF2A1A',
  deviationArc: '#FF2A1A',
  bearingAligned: '#1F8A3B',
  warning: '#FF2A1A',
  warningSurface: '#240200',
  dangerSurface: '#360400',
  sun: '#FF2A1A',
  sunOnPrimary: '#FF2A1A',
  moon: '#EB1000',
  cold: '#8F0A00',
  warm: '#FF2A1A',
  track: '#FF2A1A',
  trackDone: '#8F0A00',
  userDot: '#FF2A1A',
  mapHalo: '#000000',
  mediaBackground: '#000000',
  mediaSurface: '#240200',
  mediaScrim: '#000000D9',
  onMedia: '#FF2A1A',
  mediaAccent: '#FF2A1A',
  onMediaAccent: '#000000',
};

const DARK_ON_PRIMARY: Colors = {
  ...DARK_COLORS,
  background: DARK_COLORS.primary,
  chipFill: '#363F46',
  onChipFill: DARK_COLORS.onPrimary,
};

const CLASSIC_ON_PRIMARY: Colors = {
  ...DARK_COLORS,
  primary: CLASSIC_COLORS.primary,
  primaryGradientEnd: CLASSIC_COLORS.primaryGradientEnd,
  onPrimary: CLASSIC_COLORS.onPrimary,
  onPrimaryMuted: CLASSIC_COLORS.onPrimaryMuted,
  background: CLASSIC_COLORS.primary,
  surface: CLASSIC_COLORS.primaryGradientEnd,
  border: '#2F6880',
  text: CLASSIC_COLORS.onPrimary,
  textMuted: CLASSIC_COLORS.onPrimaryMuted,
  accent: '#7FD4FF',
  chipOutline: '#5E8CA0',
  chipFill: '#376F87',
  onChipFill: CLASSIC_COLORS.onPrimary,
  deviation: '#FF8A7C',
  deviationArc: '#FF4D3F',
  bearingAligned: '#5BE3A4',
};

const DARK_ON_BLACK: Colors = {
  ...DARK_COLORS,
  primary: '#000000',
  primaryGradientEnd: '#000000',
  background: '#000000',
  chipFill: DARK_COLORS.mediaSurface,
  onChipFill: DARK_COLORS.mediaAccent,
};

/** What a subtree is drawn on: the theme's background, the header's colour, or the black around a photo. */
export type PaletteName = 'default' | 'primary' | 'media';

export const PALETTES: Record<PaletteName, Record<ThemeName, Colors>> = {
  default: {
    classic: CLASSIC_COLORS,
    dark: DARK_COLORS,
    nightRed: NIGHT_RED_COLORS,
  },
  primary: {
    classic: CLASSIC_ON_PRIMARY,
    dark: DARK_ON_PRIMARY,
    nightRed: NIGHT_RED_COLORS,
  },
  media: {
    classic: DARK_ON_BLACK,
    dark: DARK_ON_BLACK,
    nightRed: { ...NIGHT_RED_COLORS, primary: '#000000' },
  },
};

export const THEME_COLORS = PALETTES.default;

/** Dims a map, photo or camera preview and tints it red. It is translucent for views that cannot be blended. */
export const NIGHT_TINT_COLOR = '#820000E0';

export const FONT_FAMILIES = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  caption: { fontSize: 12, lineHeight: 16, weight: 'medium' },
  secondary: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  title: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  value: { fontSize: 24, lineHeight: 28, weight: 'semibold' },
  heading: { fontSize: 60, lineHeight: 68, weight: 'semibold' },
  temperature: { fontSize: 72, lineHeight: 80, weight: 'light' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 14;
/** The distance from a card to the edge of the screen. */
export const SCREEN_MARGIN = 12;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 44;
export const TAB_BAR_HEIGHT = 49;
export const TRANSITION_DURATION_MS = 200;
