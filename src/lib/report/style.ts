// Lengths are PDF points.

export const PAPER_SIZES = {
  A4: { width: 595.28, height: 841.89 },
  Letter: { width: 612, height: 792 },
};

export type PaperSize = keyof typeof PAPER_SIZES;

/** The regions for which the Unicode CLDR lists US-Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'Letter' : 'A4';
}

export const PAGE_MARGIN = 40;

/** A report is printed, so it does not follow the app's theme. */
export const COLORS = {
  paper: '#FFFFFF',
  text: '#10202A',
  muted: '#566873',
  brand: '#0B4F6C',
  link: '#0B6A92',
  rule: '#DDE4E9',
  panel: '#F7F9FA',
  accuracy: '#E3EEF4',
  direction: '#E89B1C',
};

export interface TextStyle {
  font: 'title' | 'body';
  fontSize: number;
  lineHeight: number;
  color: string;
}

const createStyle = (
  font: TextStyle['font'],
  fontSize: number,
  lineHeight: number,
  color = COLORS.text,
): TextStyle => ({ font, fontSize, lineHeight, color });

export const TEXT_STYLES = {
  title: createStyle('title', 20, 27),
  subtitle: createStyle('body', 10.5, 15, COLORS.muted),
  heading: createStyle('title', 14, 20),
  note: createStyle('body', 10.5, 15.5),
  label: createStyle('body', 9, 14.5, COLORS.muted),
  value: createStyle('body', 9, 14.5),
  link: createStyle('body', 9, 14.5, COLORS.link),
};

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}
