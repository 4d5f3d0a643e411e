import type * as SkiaPackage from '@shopify/react-native-skia';

/** The exports of the Skia package that the app uses. */
export type SkiaModule = Pick<
  typeof SkiaPackage,
  | 'Skia'
  | 'AlphaType'
  | 'BlendMode'
  | 'ColorType'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'PaintStyle'
>;

/** The content of two TrueType files: Inter in semibold and medium. */
export type FontFiles = Record<'title' | 'body', Uint8Array>;

export interface SkiaContext extends SkiaModule {
  /** Holds the font files as the families 'title' and 'body'. */
  fontProvider: SkiaPackage.SkTypefaceFontProvider;
}

/** Nothing is loaded before the first call, which keeps Skia out of start-up. */
export interface ImagingService {
  loadStampFonts(): Promise<FontFiles>;
  /**
   * Runs `operation` off the JavaScript thread, one call at a time. It and every function that it calls need the
   * 'worklet' directive, and must be defined before their callers. `input` and the result are copied, so they hold only
   * plain data and typed arrays.
   */
  runOperation<Input, Result>(
    operation: (skia: SkiaContext, input: Input) => Result,
    input: Input,
  ): Promise<Result>;
}
