import type { FontFiles, SkiaContext, SkiaModule } from '~/services/imaging';

import { requireResult } from './skiaScope';

/** Takes what the app uses from the Skia package, whose other exports cannot be copied to a worklet runtime. */
export function selectSkiaExports(module: SkiaModule): SkiaModule {
  const { Skia, AlphaType, BlendMode, ColorType, FilterMode } = module;
  const { ImageFormat, MipmapMode, PaintStyle } = module;
  return {
    Skia,
    AlphaType,
    BlendMode,
    ColorType,
    FilterMode,
    ImageFormat,
    MipmapMode,
    PaintStyle,
  };
}

export function createSkiaContext(
  module: SkiaModule,
  fonts: FontFiles,
): SkiaContext {
  'worklet';
  const { Skia } = module;
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const family of ['title', 'body'] as const) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(fonts[family]),
    );
    fontProvider.registerFont(requireResult(typeface, 'typeface'), family);
  }
  return { ...module, fontProvider };
}
