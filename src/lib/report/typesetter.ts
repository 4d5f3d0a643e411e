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
  { document, hasGlyph }: PdfFile,
  imaging: ImagingService,
) {
  const selectFont = ({ font, fontSize }: TextStyle) =>
    document.font(font).fontSize(fontSize);

  const measureWidth = (text: string, style: TextStyle) =>
    selectFont(style).widthOfString(text);

  async function layOutParagraph(
    text: string,
    style: TextStyle,
    maxWidth: number,
  ): Promise<TextLine[]> {
    const supportedText = [...text].filter(hasGlyph).join('');
    const lines = await runTask(
      wrapText(supportedText, maxWidth, part => measureWidth(part, style)),
    );
    if (supportedText === text) {
      return lines.map(line => ({ ...line, style, height: style.lineHeight }));
    }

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
      text: lines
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
      .text(text, x, baselineY, { lineBreak: false, baseline: 'alphabetic' });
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

      document.image(jpegBytes, at.x, at.y, { width, height }).save();
      drawText(text, style, at, 0);
      document.restore();
    },
  };
}

export type Typesetter = ReturnType<typeof createTypesetter>;
