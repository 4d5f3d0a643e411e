import type * as SkiaWeb from '@shopify/react-native-skia/lib/typescript/src/skia/web';
import type CanvasKitInit from 'canvaskit-wasm';
import type { CanvasKit } from 'canvaskit-wasm';

import { createSkiaContext, selectSkiaExports } from '~/lib/photos/skiaContext';
import type {
  FontFiles,
  ImagingService,
  SkiaContext,
  SkiaModule,
} from '~/services/imaging';

interface SimulatedImagingOptions {
  /** The URL or file path of CanvasKit's full build. */
  wasmLocation: string;
  loadFont: (
    name: 'Inter_500Medium' | 'Inter_600SemiBold',
  ) => Promise<Uint8Array>;
}

/** Phones draw on premultiplied surfaces. CanvasKit's default is unpremultiplied, which takes Skia's slow blending path. */
function createPremultipliedSurface(
  canvasKit: CanvasKit,
  width: number,
  height: number,
) {
  const bytesPerRow = width * 4;
  const pixels = canvasKit.Malloc(Uint8Array, bytesPerRow * height);
  const surface = canvasKit.MakeRasterDirectSurface(
    {
      width,
      height,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Premul,
      colorSpace: canvasKit.ColorSpace.SRGB,
    },
    pixels,
    bytesPerRow,
  );
  if (!surface) throw new Error(`cannot create a ${width} × ${height} surface`);

  surface.getCanvas().clear(canvasKit.TRANSPARENT);
  surface.dispose = () => {
    surface.delete();
    canvasKit.Free(pixels);
  };
  return surface;
}

// The package's entry point needs the native module, so the CanvasKit binding and the enums load on their own.
async function loadCanvasKitSkia(wasmLocation: string): Promise<SkiaModule> {
  const initCanvasKit: typeof CanvasKitInit = require('canvaskit-wasm/bin/full/canvaskit');
  const {
    JsiSkApi,
  }: typeof SkiaWeb = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  const enums: Omit<
    SkiaModule,
    'Skia'
  > = require('@shopify/react-native-skia/lib/commonjs/skia/types');

  const canvasKit = await initCanvasKit({ locateFile: () => wasmLocation });
  canvasKit.MakeSurface = (width, height) =>
    createPremultipliedSurface(canvasKit, width, height);
  return selectSkiaExports({ ...enums, Skia: JsiSkApi(canvasKit) });
}

/** Real Skia, compiled to WebAssembly. Operations run on the calling thread. */
export function createSimulatedImaging({
  wasmLocation,
  loadFont,
}: SimulatedImagingOptions): ImagingService {
  let context: Promise<SkiaContext> | undefined;
  let fonts: Promise<FontFiles> | undefined;

  const readFonts = async () => ({
    title: await loadFont('Inter_600SemiBold'),
    body: await loadFont('Inter_500Medium'),
  });
  const loadStampFonts = () => (fonts ??= readFonts());

  const loadContext = async () =>
    createSkiaContext(
      await loadCanvasKitSkia(wasmLocation),
      await loadStampFonts(),
    );

  return {
    loadStampFonts,
    runOperation: async (operation, input) =>
      operation(await (context ??= loadContext()), input),
  };
}
