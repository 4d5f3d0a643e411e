import { requireResult, runInSkiaScope } from '~/lib/photos/skiaScope';
import type { ImageSize } from '~/lib/photos/types';
import type { ImageResizerService } from '~/services/imageResizer';
import type { ImagingService, SkiaContext } from '~/services/imaging';

import type { SimulatedFiles } from './files';

interface Dependencies {
  files: Pick<SimulatedFiles, 'readUri'>;
  imaging: ImagingService;
}

function resizeImage(
  { Skia, FilterMode, MipmapMode, ImageFormat }: SkiaContext,
  { bytes, width, height }: ImageSize & { bytes: Uint8Array },
) {
  const resized = runInSkiaScope(trackObject => {
    const data = trackObject(Skia.Data.fromBytes(bytes), 'data');
    const image = trackObject(Skia.Image.MakeImageFromEncoded(data), 'image');
    const surface = trackObject(Skia.Surface.Make(width, height), 'surface');
    surface
      .getCanvas()
      .drawImageRectOptions(
        image,
        { x: 0, y: 0, width: image.width(), height: image.height() },
        { x: 0, y: 0, width, height },
        FilterMode.Linear,
        MipmapMode.Nearest,
      );
    return surface.makeImageSnapshot();
  });

  return {
    encodeJpeg: async (quality: number) =>
      requireResult(resized.encodeToBytes(ImageFormat.JPEG, quality), 'JPEG'),
    dispose: () => resized.dispose(),
  };
}

/** Resizes with CanvasKit, on the calling thread. */
export function createSimulatedImageResizer({
  files,
  imaging,
}: Dependencies): ImageResizerService {
  return {
    resizeImage: async (uri, size) =>
      imaging.runOperation(resizeImage, {
        bytes: files.readUri(uri).bytes,
        ...size,
      }),
  };
}
