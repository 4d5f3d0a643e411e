import { requireResult, runInSkiaScope } from '~/lib/photos/skiaScope';
import type { SkiaContext } from '~/services/imaging';

import { COLORS, type TextStyle } from './style';

/** 288 dpi. */
const PIXELS_PER_POINT = 4;
const JPEG_QUALITY = 70;

interface Request {
  text: string;
  style: TextStyle;
  maxWidth: number;
}

/** Draws one paragraph with the phone's fonts and bidirectional ordering. Each line is a JPEG, so a page can end after any. */
export function rasterizeText(
  { Skia, ImageFormat, fontProvider }: SkiaContext,
  { text, style, maxWidth }: Request,
) {
  'worklet';
  return runInSkiaScope(trackObject => {
    // A builder has no dispose() on phones.
    const paragraph = Skia.ParagraphBuilder.Make({}, fontProvider)
      .pushStyle({
        color: Skia.Color(style.color),
        fontFamilies: [style.font],
        fontFeatures: [{ name: 'calt', value: 0 }],
        fontSize: style.fontSize * PIXELS_PER_POINT,
        heightMultiplier: style.lineHeight / style.fontSize,
        halfLeading: true,
      })
      .addText(text)
      .build();
    trackObject(paragraph, 'paragraph').layout(maxWidth * PIXELS_PER_POINT);

    let topPx = 0;
    return paragraph.getLineMetrics().map(line => {
      // The extra point holds a glyph that overhangs its advance.
      const widthPx = Math.ceil(line.width) + PIXELS_PER_POINT;
      const heightPx = Math.ceil(line.height);
      const surface = trackObject(
        Skia.Surface.Make(widthPx, heightPx),
        'surface',
      );
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color(COLORS.paper));
      paragraph.paint(canvas, -line.left, -topPx);
      topPx += line.height;

      const image = trackObject(surface.makeImageSnapshot(), 'snapshot');
      return {
        width: widthPx / PIXELS_PER_POINT,
        height: heightPx / PIXELS_PER_POINT,
        jpegBytes: requireResult(
          image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
          'JPEG',
        ),
      };
    });
  });
}
