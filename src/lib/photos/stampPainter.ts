import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';

import type { SkiaContext } from '~/services/imaging';

import { runInSkiaScope, type TrackObject } from './skiaScope';
import type { StampLine } from './stampLines';
import { ROSE_STYLE, STAMP_STYLE } from './stampStyle';
import type { ImageSize } from './types';

export interface Stamp {
  lines: readonly StampLine[];
  /** The direction of view on the rose. null leaves the rose out. */
  headingDeg: number | null;
}

interface Painter {
  skia: SkiaContext;
  canvas: SkCanvas;
  trackObject: TrackObject;
  shortEdgePx: number;
}

/** Digits of equal width keep the preview's changing values from shifting. Names do not change. */
export function hasTabularDigits(kind: StampLine['kind']): boolean {
  'worklet';
  return kind !== 'project' && kind !== 'placeName';
}

function layOutText(
  { skia, trackObject, shortEdgePx }: Painter,
  text: string,
  style: { isBold: boolean; isTabular: boolean; fontSize: number },
  widthPx: number,
): SkParagraph {
  'worklet';
  const { Skia, fontProvider } = skia;
  // A builder has no dispose() on phones.
  const paragraph = Skia.ParagraphBuilder.Make(
    { maxLines: STAMP_STYLE.maxWrappedLineCount, ellipsis: '…' },
    fontProvider,
  )
    .pushStyle({
      color: Skia.Color(STAMP_STYLE.textColor),
      fontFamilies: [style.isBold ? 'title' : 'body'],
      fontFeatures: [{ name: 'tnum', value: Number(style.isTabular) }],
      fontSize: shortEdgePx * style.fontSize,
      heightMultiplier: STAMP_STYLE.lineHeight,
      halfLeading: true,
    })
    .addText(text)
    .build();
  trackObject(paragraph, 'paragraph').layout(widthPx);
  return paragraph;
}

/** Draws around the canvas's origin. */
function drawRose(painter: Painter, headingDeg: number): void {
  'worklet';
  const { skia, canvas, trackObject, shortEdgePx } = painter;
  const { Skia, PaintStyle } = skia;
  const radius = shortEdgePx * ROSE_STYLE.radius;
  const sectorRadius = shortEdgePx * ROSE_STYLE.sectorRadius;
  const paint = trackObject(Skia.Paint(), 'paint');
  paint.setStrokeWidth(shortEdgePx * ROSE_STYLE.strokeWidth);

  canvas.save();
  canvas.rotate(headingDeg, 0, 0);
  paint.setColor(Skia.Color(ROSE_STYLE.sectorColor));
  canvas.drawLine(0, 0, 0, -sectorRadius, paint);
  paint.setAlphaf(ROSE_STYLE.sectorOpacity);
  const diameter = 2 * sectorRadius;
  canvas.drawArc(
    { x: -sectorRadius, y: -sectorRadius, width: diameter, height: diameter },
    -90 - ROSE_STYLE.sectorAngleDeg / 2,
    ROSE_STYLE.sectorAngleDeg,
    true,
    paint,
  );
  canvas.restore();

  paint.setColor(Skia.Color(STAMP_STYLE.textColor));
  canvas.drawCircle(0, 0, 2 * paint.getStrokeWidth(), paint);
  paint.setStyle(PaintStyle.Stroke);
  canvas.drawCircle(0, 0, radius - paint.getStrokeWidth() / 2, paint);

  const label = layOutText(
    painter,
    'N',
    { isBold: true, isTabular: false, fontSize: STAMP_STYLE.bodyFontSize },
    radius,
  );
  label.paint(
    canvas,
    -label.getLongestLine() / 2,
    shortEdgePx * ROSE_STYLE.labelOffset - radius,
  );
}

/** Draws the band along the bottom edge, and returns its height in pixels. */
export function drawStamp(
  skia: SkiaContext,
  canvas: SkCanvas,
  { width, height }: ImageSize,
  { lines, headingDeg }: Stamp,
): number {
  'worklet';
  if (lines.length === 0) return 0;

  return runInSkiaScope(trackObject => {
    const shortEdgePx = Math.min(width, height);
    const painter = { skia, canvas, trackObject, shortEdgePx };
    const paddingX = shortEdgePx * STAMP_STYLE.horizontalPadding;
    const paddingY = shortEdgePx * STAMP_STYLE.verticalPadding;
    const roseSize =
      headingDeg === null ? 0 : 2 * shortEdgePx * ROSE_STYLE.radius;
    const textX = headingDeg === null ? paddingX : roseSize + 2 * paddingX;

    const paragraphs = lines.map(({ kind, text, isTitle }) =>
      layOutText(
        painter,
        text,
        {
          isBold: isTitle,
          isTabular: hasTabularDigits(kind),
          fontSize: isTitle
            ? STAMP_STYLE.titleFontSize
            : STAMP_STYLE.bodyFontSize,
        },
        width - textX - paddingX,
      ),
    );
    const textHeight = paragraphs.reduce(
      (sum, paragraph) => sum + paragraph.getHeight(),
      0,
    );
    const bandHeight = Math.ceil(Math.max(textHeight, roseSize) + 2 * paddingY);
    const centerY = height - bandHeight / 2;

    const background = trackObject(skia.Skia.Paint(), 'paint');
    background.setColor(skia.Skia.Color(STAMP_STYLE.backgroundColor));
    canvas.drawRect(
      { x: 0, y: height - bandHeight, width, height: bandHeight },
      background,
    );

    let y = centerY - textHeight / 2;
    for (const paragraph of paragraphs) {
      paragraph.paint(canvas, textX, y);
      y += paragraph.getHeight();
    }

    if (headingDeg !== null) {
      canvas.save();
      canvas.translate(paddingX + roseSize / 2, centerY);
      drawRose(painter, headingDeg);
      canvas.restore();
    }
    return bandHeight;
  });
}
