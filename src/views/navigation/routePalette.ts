import type { PaletteName } from '~/util/theme';

const MEDIA_ROUTE_NAMES = ['Camera', 'Photo'];

/** The palette of a route's header and tab bar. */
export const getRoutePalette = (routeName?: string): PaletteName =>
  MEDIA_ROUTE_NAMES.some(name => name === routeName) ? 'media' : 'primary';
