import { runInSkiaScope } from '~/lib/photos/skiaScope';
import type { ImageSize } from '~/lib/photos/types';
import type { SkiaModule } from '~/services/imaging';

import { getSceneShapes, SCENE_SIZE, type CameraSettings } from './scene';

const JPEG_QUALITY = 95;

/** Skia's TileMode.Clamp, which the imaging service does not export. */
const CLAMP_TILE_MODE = 0;

export function renderSceneJpeg(
  { Skia, ImageFormat }: SkiaModule,
  { width, height, settings }: ImageSize & { settings: CameraSettings },
): Uint8Array {
  return runInSkiaScope(trackObject => {
    const surface = trackObject(Skia.Surface.Make(width, height), 'surface');
    const paint = trackObject(Skia.Paint(), 'paint');
    const canvas = surface.getCanvas();
    const scale = (Math.max(width, height) / SCENE_SIZE) * settings.deviceZoom;
    canvas.translate(width / 2, height / 2);
    canvas.scale(scale, scale);

    for (const shape of getSceneShapes(settings)) {
      const path = trackObject(Skia.Path.MakeFromSVGString(shape.path), 'path');
      const bounds = path.computeTightBounds();
      const gradient = Skia.Shader.MakeLinearGradient(
        { x: 0, y: bounds.y },
        { x: 0, y: bounds.y + bounds.height },
        shape.colors.map(color => Skia.Color(color)),
        null,
        CLAMP_TILE_MODE,
      );
      paint.setShader(trackObject(gradient, 'gradient'));
      canvas.drawPath(path, paint);
    }

    const image = trackObject(surface.makeImageSnapshot(), 'snapshot');
    return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  });
}
