import type { Photo } from '~/lib/photos/types';

import { formatDateRange } from './content';
import { stackLines } from './stackLines';
import {
  COLORS,
  PAGE_MARGIN,
  PAPER_SIZES,
  TEXT_STYLES,
  type Box,
} from './style';
import { getTextHeight, type Typesetter } from './typesetter';
import type { ReportOptions } from './types';

const AUTHOR_WIDTH = 160;
const GAP = 16;
const RULE_WIDTH = 2;

/** Lays out the header and footer that every page has. */
export async function createPageFrame(
  document: PDFKit.PDFDocument,
  typesetter: Typesetter,
  photos: readonly Photo[],
  { title, author, paperSize, format }: ReportOptions,
) {
  const { t } = format;
  const paper = PAPER_SIZES[paperSize];
  const left = PAGE_MARGIN;
  const right = paper.width - PAGE_MARGIN;
  const top = PAGE_MARGIN - 6;
  const titleWidth = right - left - (author ? AUTHOR_WIDTH + GAP : 0);

  const subtitle = [
    title && t('Photo report'),
    formatDateRange(photos, format),
    t('{{count}} photos', { count: photos.length }),
  ]
    .filter(Boolean)
    .join(' · ');
  const titleLines = [
    ...(await typesetter.layOutUserText(
      title || t('Photo report'),
      TEXT_STYLES.title,
      titleWidth,
    )),
    ...(await typesetter.layOutText(
      subtitle,
      TEXT_STYLES.subtitle,
      titleWidth,
    )),
  ];
  const authorLines = await typesetter.layOutUserText(
    author,
    TEXT_STYLES.subtitle,
    AUTHOR_WIDTH,
  );

  const headerBottom =
    top + Math.max(getTextHeight(titleLines), getTextHeight(authorLines));
  const headerItems = [
    ...stackLines(titleLines, { x: left, y: top }),
    ...stackLines(authorLines, {
      x: right,
      y: headerBottom - getTextHeight(authorLines),
    }).map(item => ({ ...item, x: right - item.line.width })),
  ];
  const ruleY = headerBottom + 10;
  const footerY = paper.height - PAGE_MARGIN - 6;
  const bodyY = ruleY + RULE_WIDTH + GAP;

  const body: Box = {
    x: left,
    y: bodyY,
    width: right - left,
    height: footerY - GAP - bodyY,
  };

  function drawFrame(pageNumber: number, pageCount: number) {
    for (const item of headerItems) typesetter.drawLine(item.line, item);
    document.rect(left, ruleY, body.width, RULE_WIDTH).fill(COLORS.brand);

    const style = TEXT_STYLES.label;
    const pageText = t('Page {{number}} of {{total}}', {
      number: pageNumber,
      total: pageCount,
    });
    typesetter.drawText(t('Place names © OpenStreetMap contributors'), style, {
      x: left,
      y: footerY,
    });
    typesetter.drawText(pageText, style, {
      x: right - typesetter.measureWidth(pageText, style),
      y: footerY,
    });
  }

  return { body, headerItems, drawFrame };
}
