import type {
  FilterMode,
  SkImage,
  SkRect,
  SkSurface,
} from '@shopify/react-native-skia';

import type { SkiaContext } from '~/services/imaging';

import { brightenCanvas, getBrighteningStrength } from './nightMode';
import { requireResult, runInSkiaScope, type TrackObject } from './skiaScope';
import { drawStamp, type Stamp } from './stampPainter';
import type { ImageSize } from './types';
import { getCropLayout, scaleSize } from './zoom';

export const PHOTO_JPEG_QUALITY = 92;
const THUMBNAIL_JPEG_QUALITY = 80;
const THUMBNAIL_SHORT_EDGE_PX = 480;
const BRIGHTNESS_SAMPLE_SIZE = { width: 48, height: 48 };

export interface RenderRequest {
  captureBytes: Uint8Array;
  cropFactor: number;
  nightMode: boolean;
  stamp: Stamp;
}

interface Scope {
  skia: SkiaContext;
  trackObject: TrackObject;
}

function getBounds(image: SkImage): SkRect {
  'worklet';
  return { x: 0, y: 0, width: image.width(), height: image.height() };
}

/** The result is upright, because Skia applies the EXIF orientation. */
function decodeImage({ skia, trackObject }: Scope, bytes: Uint8Array) {
  'worklet';
  const data = trackObject(skia.Skia.Data.fromBytes(bytes), 'data');
  return trackObject(
    skia.Skia.Image.MakeImageFromEncoded(data),
    'decoded image',
  );
}

function encodeJpeg({ skia }: Scope, image: SkImage, quality: number) {
  'worklet';
  const bytes = image.encodeToBytes(skia.ImageFormat.JPEG, quality);
  return requireResult(bytes, 'JPEG');
}

function takeSnapshot({ trackObject }: Scope, surface: SkSurface): SkImage {
  'worklet';
  return trackObject(surface.makeImageSnapshot(), 'snapshot');
}

/** Returns a surface of `size` that shows `sourceRect` of the image. */
function resizeImage(
  { skia, trackObject }: Scope,
  image: SkImage,
  size: ImageSize,
  filterMode: FilterMode,
  sourceRect?: SkRect,
): SkSurface {
  'worklet';
  const { width, height } = size;
  const surface = trackObject(skia.Skia.Surface.Make(width, height), 'surface');
  surface
    .getCanvas()
    .drawImageRectOptions(
      image,
      sourceRect ?? getBounds(image),
      { x: 0, y: 0, width, height },
      filterMode,
      skia.MipmapMode.None,
    );
  return surface;
}

/** Its snapshot is freed on return, because a draw on the surface would otherwise copy the whole image. */
function samplePixels(skia: SkiaContext, surface: SkSurface) {
  'worklet';
  return runInSkiaScope(trackObject => {
    const scope = { skia, trackObject };
    const samples = resizeImage(
      scope,
      takeSnapshot(scope, surface),
      BRIGHTNESS_SAMPLE_SIZE,
      skia.FilterMode.Nearest,
    );
    // An image's readPixels() would create a GPU context on phones. A canvas's does not.
    const pixels = samples.getCanvas().readPixels(0, 0, {
      ...BRIGHTNESS_SAMPLE_SIZE,
      colorType: skia.ColorType.RGBA_8888,
      alphaType: skia.AlphaType.Premul,
    });
    return requireResult(pixels, 'pixels');
  });
}

function summarizeImage(scope: Scope, image: SkImage) {
  'worklet';
  const { Nearest, Linear } = scope.skia.FilterMode;
  const { width, height } = getBounds(image);
  const scale = Math.min(1, THUMBNAIL_SHORT_EDGE_PX / Math.min(width, height));
  const size = scaleSize({ width, height }, scale);

  // Reducing a larger copy averages four distant samples per pixel, at a fraction of the cost of mipmaps.
  const samples = resizeImage(scope, image, scaleSize(size, 1.5), Nearest);
  const thumbnail = resizeImage(
    scope,
    takeSnapshot(scope, samples),
    size,
    Linear,
  );
  const thumbnailBytes = encodeJpeg(
    scope,
    takeSnapshot(scope, thumbnail),
    THUMBNAIL_JPEG_QUALITY,
  );
  return { width, height, thumbnailBytes };
}

/** Crops, brightens and stamps, with one decode and one encode. The JPEG has no EXIF tags. */
export function renderPhoto(
  skia: SkiaContext,
  { captureBytes, cropFactor, nightMode, stamp }: RenderRequest,
) {
  'worklet';
  return runInSkiaScope(trackObject => {
    const scope = { skia, trackObject };
    const capture = decodeImage(scope, captureBytes);
    const { cropRect, outputSize } = getCropLayout(
      getBounds(capture),
      cropFactor,
    );

    const surface = resizeImage(
      scope,
      capture,
      outputSize,
      skia.FilterMode.Linear,
      cropRect,
    );
    const canvas = surface.getCanvas();
    if (nightMode) {
      // Sampling the encoded capture would decode it again.
      const strength = getBrighteningStrength(samplePixels(skia, surface));
      brightenCanvas(skia, canvas, strength);
    }
    const stampHeight = drawStamp(skia, canvas, outputSize, stamp);

    const photo = takeSnapshot(scope, surface);
    return {
      ...summarizeImage(scope, photo),
      stampHeight,
      jpegBytes: encodeJpeg(scope, photo, PHOTO_JPEG_QUALITY),
    };
  });
}

/** Returns a stamped photo's size, and its thumbnail as a JPEG. */
export function summarizePhoto(skia: SkiaContext, jpegBytes: Uint8Array) {
  'worklet';
  return runInSkiaScope(trackObject => {
    const scope = { skia, trackObject };
    return summarizeImage(scope, decodeImage(scope, jpegBytes));
  });
}
