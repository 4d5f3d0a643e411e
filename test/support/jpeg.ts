import piexif from 'piexifjs';

import { insertExifSegment } from '~/lib/photos/exifSegment';
import { requireResult, runInSkiaScope } from '~/lib/photos/skiaScope';
import type { ImageSize } from '~/lib/photos/types';

import { loadSkia } from './imaging';

interface Rectangle extends ImageSize {
  x: number;
  y: number;
}

interface JpegOptions extends ImageSize {
  color?: string;
  /** Drawn over the background, in order. */
  rectangles?: (Rectangle & { color: string })[];
  exifOrientation?: number;
}

export async function createJpeg({
  width,
  height,
  color = '#808080',
  rectangles = [],
  exifOrientation = 1,
}: JpegOptions): Promise<Uint8Array> {
  const { Skia, ImageFormat } = await loadSkia();

  const jpegBytes = runInSkiaScope(trackObject => {
    const surface = trackObject(Skia.Surface.Make(width, height), 'surface');
    const paint = trackObject(Skia.Paint(), 'paint');
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(color));
    for (const rectangle of rectangles) {
      paint.setColor(Skia.Color(rectangle.color));
      canvas.drawRect(rectangle, paint);
    }
    const image = trackObject(surface.makeImageSnapshot(), 'snapshot');
    return image.encodeToBytes(ImageFormat.JPEG, 95);
  });
  const tags = { '0th': { [piexif.ImageIFD.Orientation]: exifOrientation } };
  return insertExifSegment(jpegBytes, piexif.dump(tags));
}

/** Decodes a JPEG. The tests draw in grey, so the green channel serves as the brightness, from 0 to 255. */
export async function decodeJpeg(bytes: Uint8Array) {
  const { Skia } = await loadSkia();

  return runInSkiaScope(trackObject => {
    const image = trackObject(
      Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)),
      'decoded image',
    );
    const width = image.width();
    const height = image.height();
    const pixels = requireResult(image.readPixels(), 'pixels');

    const getBrightness = (x: number, y: number) =>
      pixels[(y * width + x) * 4 + 1] ?? NaN;

    /** Returns the bounds of the near-white pixels, such as the stamp's text. */
    function findWhiteBounds() {
      let [left, top, right, bottom] = [width, height, -1, -1];
      for (let y = 0; y < height; y += 2) {
        for (let x = 0; x < width; x += 2) {
          if (getBrightness(x, y) < 220) continue;
          left = x < left ? x : left;
          right = x > right ? x : right;
          top = y < top ? y : top;
          bottom = y;
        }
      }
      return right < 0 ? null : { left, top, right, bottom };
    }

    return { width, height, getBrightness, findWhiteBounds };
  });
}
