import type { SkCanvas } from '@shopify/react-native-skia';

import type { SkiaModule, StampFonts } from '~/services/imaging';

import { requireResult, runInSkiaScope } from './skiaScope';
import type { StampLine } from './stampLines';
import { STAMP_STYLE } from './stampStyle';
import type { ImageSize } from './types';

export function createStampPainter({ Skia }: SkiaModule, fonts: StampFonts) {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  for (const family of ['title', 'body'] as const) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(fonts[family]),
    );
    fontProvider.registerFont(requireResult(typeface, 'typeface'), family);
  }

  // A builder has no dispose() on phones, so one serves every photo.
  const builder = Skia.ParagraphBuilder.Make(
    { maxLines: STAMP_STYLE.maxWrappedLineCount, ellipsis: '…' },
    fontProvider,
  );

  function buildParagraph({ text, isTitle }: StampLine, shortEdgePx: number) {
    builder.reset();
    return builder
      .pushStyle({
        color: Skia.Color(STAMP_STYLE.textColor),
        fontFamilies: [isTitle ? 'title' : 'body'],
        fontSize:
          shortEdgePx *
          (isTitle ? STAMP_STYLE.titleFontSize : STAMP_STYLE.bodyFontSize),
        heightMultiplier: STAMP_STYLE.lineHeight,
        halfLeading: true,
      })
      .addText(text)
      .build();
  }

  return function drawStamp(
    canvas: SkCanvas,
    { width, height }: ImageSize,
    lines: readonly StampLine[],
  ): void {
    if (lines.length === 0) return;

    runInSkiaScope(trackObject => {
      const shortEdgePx = Math.min(width, height);
      const paddingX = shortEdgePx * STAMP_STYLE.horizontalPadding;
      const paddingY = shortEdgePx * STAMP_STYLE.verticalPadding;

      const paragraphs = lines.map(line =>
        trackObject(buildParagraph(line, shortEdgePx), 'paragraph'),
      );
      let textHeight = 0;
      for (const paragraph of paragraphs) {
        paragraph.layout(width - 2 * paddingX);
        textHeight += paragraph.getHeight();
      }

      const top = Math.floor(height - textHeight - 2 * paddingY);
      const background = trackObject(Skia.Paint(), 'paint');
      background.setColor(Skia.Color(STAMP_STYLE.backgroundColor));
      canvas.drawRect(
        { x: 0, y: top, width, height: height - top },
        background,
      );

      let y = top + paddingY;
      for (const paragraph of paragraphs) {
        paragraph.paint(canvas, paddingX, y);
        y += paragraph.getHeight();
      }
    });
  };
}
