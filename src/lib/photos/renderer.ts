import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { ImagingService } from '~/services/imaging';

import { requireResult, runInSkiaScope, type TrackObject } from './skiaScope';
import type { StampLine } from './stampLines';
import { createStampPainter } from './stampPainter';
import type { ImageSize } from './types';
import { getCropLayout, scaleSize } from './zoom';

export const PHOTO_JPEG_QUALITY = 92;
const THUMBNAIL_JPEG_QUALITY = 80;
const THUMBNAIL_SHORT_EDGE_PX = 360;

// Night mode blends towards a gamma curve, which lifts shadows and, unlike a gain, clips no highlights.
const NIGHT_GAMMA_WEIGHT = 0.6;
const IDENTITY_COLOR_MATRIX = [
  1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0,
];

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
  const { Skia, FilterMode, ImageFormat, MipmapMode } = skiaModule;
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
    filterMode: (typeof FilterMode)[keyof typeof FilterMode],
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

  function createNightFilter(trackObject: TrackObject) {
    const { ColorFilter } = Skia;
    const filter = ColorFilter.MakeLerp(
      NIGHT_GAMMA_WEIGHT,
      trackObject(ColorFilter.MakeMatrix(IDENTITY_COLOR_MATRIX), 'filter'),
      trackObject(ColorFilter.MakeLinearToSRGBGamma(), 'filter'),
    );
    return trackObject(filter, 'filter');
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
        if (nightMode) paint.setColorFilter(createNightFilter(trackObject));

        const photo = drawImage(outputSize, trackObject, canvas => {
          canvas.drawImageRectOptions(
            capture,
            cropRect,
            { x: 0, y: 0, ...outputSize },
            FilterMode.Linear,
            MipmapMode.None,
            paint,
          );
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
