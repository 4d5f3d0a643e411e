import type { ThemeName } from '~/lib/settings/schema';

const CLASSIC_COLORS = {
  primary: '#0B4F6C',
  /** The far end of the gradient that continues the header. */
  primaryGradientEnd: '#0B5C7F',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#B5D3E0',
  background: '#F1F4F6',
  surface: '#FFFFFF',
  border: '#DDE4E9',
  text: '#10202A',
  textMuted: '#566873',
  accent: '#0B6A92',
  onAccent: '#FFFFFF',
  deviation: '#D92D20',
  bearingAligned: '#12805C',
  warning: '#8A4B00',
  warningSurface: '#FFF3DC',
  sun: '#C97A00',
  sunOnPrimary: '#FFD27A',
  moon: '#5B6F9B',
  cold: '#3BA4D8',
  warm: '#F2A93B',
  shadow: '#10202A29',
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

export const THEME_COLORS: Record<ThemeName, Colors> = {
  classic: CLASSIC_COLORS,
  dark: {
    ...CLASSIC_COLORS,
    primary: '#101A21',
    primaryGradientEnd: '#16323F',
    onPrimary: '#F2F6F8',
    onPrimaryMuted: '#8FA3AF',
    background: '#070C10',
    surface: '#131E26',
    border: '#24333D',
    text: '#F2F6F8',
    textMuted: '#93A6B2',
    accent: '#5CC2EE',
    onAccent: '#06212D',
    deviation: '#FF5A4D',
    bearingAligned: '#3DD68C',
    warning: '#FFC247',
    warningSurface: '#2E2410',
    sun: '#FFC247',
    moon: '#C3CEE8',
    shadow: '#00000066',
  },
  nightRed: {
    primary: '#0D0000',
    primaryGradientEnd: '#0D0000',
    onPrimary: '#FF2A1A',
    onPrimaryMuted: '#EB1000',
    background: '#000000',
    surface: '#0D0000',
    border: '#3D0500',
    text: '#FF2A1A',
    textMuted: '#EB1000',
    accent: '#FF2A1A',
    onAccent: '#000000',
    deviation: '#FF2A1A',
    bearingAligned: '#1F8A3B',
    warning: '#FF2A1A',
    warningSurface: '#240200',
    sun: '#FF2A1A',
    sunOnPrimary: '#FF2A1A',
    moon: '#EB1000',
    cold: '#8F0A00',
    warm: '#FF2A1A',
    shadow: '#00000066',
    mediaBackground: '#000000',
    mediaSurface: '#240200',
    mediaScrim: '#000000D9',
    onMedia: '#FF2A1A',
    mediaAccent: '#FF2A1A',
    onMediaAccent: '#000000',
  },
};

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
  heading: { fontSize: 52, lineHeight: 60, weight: 'semibold' },
  temperature: { fontSize: 72, lineHeight: 80, weight: 'light' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const CARD_RADIUS = 12;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 44;
export const TAB_BAR_HEIGHT = 49;
