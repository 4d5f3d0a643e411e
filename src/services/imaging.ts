import type * as SkiaPackage from '@shopify/react-native-skia';

/** The exports of the Skia package that the app uses. */
export type SkiaModule = Pick<
  typeof SkiaPackage,
  'Skia' | 'BlendMode' | 'FilterMode' | 'ImageFormat' | 'MipmapMode'
>;

/** The content of two TrueType files. */
export interface StampFonts {
  title: Uint8Array;
  body: Uint8Array;
}

/** Nothing is loaded before the first call, which keeps Skia out of start-up. */
export interface ImagingService {
  loadSkia(): Promise<SkiaModule>;
  loadStampFonts(): Promise<StampFonts>;
}
