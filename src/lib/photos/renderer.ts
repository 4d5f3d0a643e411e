import type {
  FilterMode as SkFilterMode,
  SkCanvas,
  SkImage,
} from '@shopify/react-native-skia';

import type { ImagingService } from '~/services/imaging';

import { requireResult, runInSkiaScope, type TrackObject } from './skiaScope';
import type { StampLine } from './stampLines';
import { createStampPainter } from './stampPainter';
import type { ImageSize } from './types';
import { getCropLayout, scaleSize } from './zoom';

export const PHOTO_JPEG_QUALITY = 92;
const THUMBNAIL_JPEG_QUALITY = 80;
const THUMBNAIL_SHORT_EDGE_PX = 360;

interface RenderOptions {
  cropFactor: number;
  nightMode: boolean;
  stampLines: readonly StampLine[];
}

/** The photo's size, and its thumbnail as a JPEG. */
interface PhotoSummary extends ImageSize {
  thumbnailBytes: Uint8Array;
}

function getBounds(image: SkImage) {
  return { x: 0, y: 0, width: image.width(), height: image.height() };
}

export async function loadPhotoRenderer(imaging: ImagingService) {
  const skiaModule = await imaging.loadSkia();
  const { Skia, BlendMode, FilterMode, ImageFormat, MipmapMode } = skiaModule;
  const drawStamp = createStampPainter(
    skiaModule,
    await imaging.loadStampFonts(),
  );

  /** The result is upright, because Skia applies the EXIF orientation. */
  function decodeImage(bytes: Uint8Array, trackObject: TrackObject) {
    const data = trackObject(Skia.Data.fromBytes(bytes), 'data');
    return trackObject(Skia.Image.MakeImageFromEncoded(data), 'decoded image');
  }

  function encodeJpeg(image: SkImage, quality: number) {
    return requireResult(
      image.encodeToBytes(ImageFormat.JPEG, quality),
      'JPEG',
    );
  }

  function drawImage(
    { width, height }: ImageSize,
    trackObject: TrackObject,
    drawContent: (canvas: SkCanvas) => void,
  ): SkImage {
    const surface = trackObject(Skia.Surface.Make(width, height), 'surface');
    drawContent(surface.getCanvas());
    return trackObject(surface.makeImageSnapshot(), 'snapshot');
  }

  function resizeImage(
    image: SkImage,
    size: ImageSize,
    filterMode: SkFilterMode,
    trackObject: TrackObject,
  ): SkImage {
    return drawImage(size, trackObject, canvas =>
      canvas.drawImageRectOptions(
        image,
        getBounds(image),
        { x: 0, y: 0, ...size },
        filterMode,
        MipmapMode.None,
      ),
    );
  }

  function summarizeImage(
    image: SkImage,
    trackObject: TrackObject,
  ): PhotoSummary {
    const { width, height } = getBounds(image);
    const scale = Math.min(
      1,
      THUMBNAIL_SHORT_EDGE_PX / Math.min(width, height),
    );
    const size = scaleSize({ width, height }, scale);

    // Halving a double-size copy averages four samples per pixel, at a fraction of the cost of mipmaps.
    const samples = resizeImage(
      image,
      scaleSize(size, 2),
      FilterMode.Nearest,
      trackObject,
    );
    const thumbnail = resizeImage(
      samples,
      size,
      FilterMode.Linear,
      trackObject,
    );
    return {
      width,
      height,
      thumbnailBytes: encodeJpeg(thumbnail, THUMBNAIL_JPEG_QUALITY),
    };
  }

  return {
    /** Crops, brightens and stamps in one pass. The JPEG has no EXIF tags. */
    renderPhoto: (
      captureBytes: Uint8Array,
      { cropFactor, nightMode, stampLines }: RenderOptions,
    ) =>
      runInSkiaScope(trackObject => {
        const capture = decodeImage(captureBytes, trackObject);
        const { cropRect, outputSize } = getCropLayout(
          getBounds(capture),
          cropFactor,
        );
        const paint = trackObject(Skia.Paint(), 'paint');
        const drawCapture = (canvas: SkCanvas) =>
          canvas.drawImageRectOptions(
            capture,
            cropRect,
            { x: 0, y: 0, ...outputSize },
            FilterMode.Linear,
            MipmapMode.None,
            paint,
          );

        const photo = drawImage(outputSize, trackObject, canvas => {
          drawCapture(canvas);
          if (nightMode) {
            // Screening an image with itself doubles the shadows and, unlike a gain, clips no highlights.
            paint.setBlendMode(BlendMode.Screen);
            drawCapture(canvas);
          }
          drawStamp(canvas, outputSize, stampLines);
        });
        return {
          ...summarizeImage(photo, trackObject),
          jpegBytes: encodeJpeg(photo, PHOTO_JPEG_QUALITY),
        };
      }),

    summarizePhoto: (jpegBytes: Uint8Array) =>
      runInSkiaScope(trackObject =>
        summarizeImage(decodeImage(jpegBytes, trackObject), trackObject),
      ),
  };
}

export type PhotoRenderer = Awaited<ReturnType<typeof loadPhotoRenderer>>;
