import { runTask } from '~/lib/async/task';
import { hasRightToLeftText, isolateText } from '~/lib/text/isolateText';
import type { ImagingService } from '~/services/imaging';

import type { PdfFile } from './pdfFile';
import { rasterizeText } from './rasterizeText';
import type { Point, TextStyle } from './style';
import { wrapText } from './wrapText';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const CONTROL_CHARACTER = /\p{Cc}/gu;

/** In Inter, the baseline is this share of the font size below the middle of a line. */
const BASELINE_OFFSET = 0.364;

const MAX_CACHED_WIDTH_COUNT = 2000;

/**
 * Inter's contextual alternates would print a user's "3x4" as "3×4". Features also bypass pdfkit's cache of shaped
 * words, which has no bound. fontkit changes the object, and pdfkit's types know only the form that enables features.
 */
const getTextOptions = ({ font }: TextStyle): PDFKit.Mixins.TextOptions => ({
  // Composition and kerning take most of the time. The text is already composed, and kerning shows only in headings.
  features: { calt: false, ccmp: false, kern: font === 'title' } as never,
  lineBreak: false,
  baseline: 'alphabetic',
});

export interface TextLine {
  text: string;
  style: TextStyle;
  width: number;
  height: number;
  /** With an image, `text` is invisible and serves searching. */
  jpegBytes?: Uint8Array;
  isRightToLeft?: boolean;
}

export const getTextHeight = (lines: readonly TextLine[]) =>
  lines.reduce((total, line) => total + line.height, 0);

/** Sets text in Inter. pdfkit has no font fallback and no bidirectional ordering, so Skia draws any other paragraph. */
export function createTypesetter(
  { document, drawJpeg, hasGlyph }: PdfFile,
  imaging: ImagingService,
) {
  const widths = new Map<string, number>();

  const selectFont = ({ font, fontSize }: TextStyle) =>
    document.font(font).fontSize(fontSize);

  function measureWidth(text: string, style: TextStyle): number {
    const key = `${style.font} ${style.fontSize} ${text}`;
    const width =
      widths.get(key) ??
      selectFont(style).widthOfString(text, getTextOptions(style));
    if (widths.size >= MAX_CACHED_WIDTH_COUNT) widths.clear();
    widths.set(key, width);
    return width;
  }

  async function layOutParagraph(
    text: string,
    style: TextStyle,
    maxWidth: number,
  ): Promise<TextLine[]> {
    const supportedText = Array.from(text, character =>
      hasGlyph(character) ? character : ' ',
    ).join('');
    const wrapLines = (plainText: string) =>
      runTask(wrapText(plainText, maxWidth, part => measureWidth(part, style)));

    if (supportedText === text) {
      const lines = await wrapLines(text);
      return lines.map(line => ({ ...line, style, height: style.lineHeight }));
    }

    const searchableLines = await wrapLines(supportedText.replace(/ +/g, ' '));
    const images = await imaging.runOperation(rasterizeText, {
      text,
      style,
      maxWidth,
    });
    const isRightToLeft = hasRightToLeftText(/\p{L}/u.exec(text)?.[0] ?? '');
    return images.map((image, index) => ({
      ...image,
      style,
      isRightToLeft,
      text: searchableLines
        .slice(index, index === images.length - 1 ? undefined : index + 1)
        .map(line => line.text)
        .join(''),
    }));
  }

  async function layOutText(text: string, style: TextStyle, maxWidth: number) {
    const lines: TextLine[] = [];
    for (const paragraph of text.normalize('NFC').split(LINE_BREAK)) {
      const printableText = paragraph.replace(CONTROL_CHARACTER, ' ');
      lines.push(...(await layOutParagraph(printableText, style, maxWidth)));
    }
    return lines;
  }

  /** Draws one line of the app's own text, which Inter covers, from its top left corner. */
  function drawText(
    text: string,
    style: TextStyle,
    { x, y }: Point,
    opacity = 1,
  ) {
    const baselineY =
      y + style.lineHeight / 2 + BASELINE_OFFSET * style.fontSize;
    selectFont(style)
      .fillColor(style.color, opacity)
      .text(text, x, baselineY, getTextOptions(style));
  }

  return {
    measureWidth,
    drawText,

    /** For text in which the user's part is already isolated. */
    layOutText,

    /** Each paragraph takes its direction from its first letter. */
    layOutUserText: (text: string, style: TextStyle, maxWidth: number) =>
      layOutText(
        text.split(LINE_BREAK).map(isolateText).join('\n'),
        style,
        maxWidth,
      ),

    drawLine({ text, style, width, height, jpegBytes }: TextLine, at: Point) {
      if (jpegBytes === undefined) return drawText(text, style, at);

      drawJpeg(jpegBytes, { x: at.x, y: at.y, width, height });
      document.save();
      drawText(text, style, at, 0);
      document.restore();
    },
  };
}

export type Typesetter = ReturnType<typeof createTypesetter>;
