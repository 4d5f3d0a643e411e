import type { StampFormat } from '~/lib/photos/photoValues';
import type { Photo } from '~/lib/photos/types';

import type { Box, PaperSize, Point } from './style';
import type { TextLine, Typesetter } from './typesetter';

export interface ReportOptions {
  /** Without one, the report is titled "Photo report". */
  title: string;
  author: string;
  paperSize: PaperSize;
  format: StampFormat;
}

export interface Entry {
  photo: Photo;
  /** The photo's number in its project, or without a project its ordinal. The overview shows it. */
  number: number;
  heading: string;
}

/** What layout needs. `body` is the area between the header and the footer. */
export interface LayoutContext {
  typesetter: Typesetter;
  format: StampFormat;
  body: Box;
}

export interface TextItem extends Point {
  kind: 'text';
  line: TextLine;
  url?: string;
}

/** Something with a position on a page. */
export type PageItem =
  | TextItem
  | ({ kind: 'photo'; photo: Photo } & Box)
  | { kind: 'rule'; y: number }
  | ({ kind: 'overview'; entries: Entry[] } & Box);
