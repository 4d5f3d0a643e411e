import { formatMapUrl } from '~/lib/location/message';
import { listPhotoFields } from '~/lib/photos/photoFields';
import type { Photo } from '~/lib/photos/types';

import { stackLines } from './stackLines';
import { TEXT_STYLES, type Point } from './style';
import { getTextHeight, type TextLine } from './typesetter';
import type { Entry, LayoutContext, PageItem, TextItem } from './types';

/** Between two entries, with a rule in its middle. */
export const ENTRY_GAP = 28;

const MAX_PHOTO_WIDTH = 280;
const COLUMN_GAP = 18;
const LABEL_GAP = 12;
const MIN_LABEL_WIDTH = 44;
const BLOCK_GAP = 8;

export interface EntryLayout {
  /** Their y is relative to the entry's top. */
  items: PageItem[];
  /** Of the photo and the text beside it. */
  height: number;
  /** A note that does not fit beside the photo. It goes below, at the full width. */
  longNoteLines: TextLine[];
}

/** Half of the page's body. */
export const getSlotHeight = ({ body }: LayoutContext) =>
  Math.floor((body.height - ENTRY_GAP) / 2);

/** Returns the table of stamped values, with its top at `y`. */
async function layOutFields(
  { typesetter, format, body }: LayoutContext,
  photo: Photo,
  { x, y }: Point,
) {
  const fields = listPhotoFields(photo, format);
  const labelWidths = fields.map(({ label }) =>
    typesetter.measureWidth(label, TEXT_STYLES.label),
  );
  const valueX = x + Math.max(MIN_LABEL_WIDTH, ...labelWidths) + LABEL_GAP;
  const valueWidth = body.x + body.width - valueX;
  const items: TextItem[] = [];
  let rowY = y;

  for (const { label, text, position } of fields) {
    const url = position && formatMapUrl(position);
    const style = url ? TEXT_STYLES.link : TEXT_STYLES.value;
    const lines = await typesetter.layOutText(text, style, valueWidth);
    items.push(
      ...stackLines(
        await typesetter.layOutText(label, TEXT_STYLES.label, Infinity),
        { x, y: rowY },
      ),
      ...stackLines(lines, { x: valueX, y: rowY }).map(item => ({
        ...item,
        url,
      })),
    );
    rowY += getTextHeight(lines);
  }
  return { items, height: rowY - y };
}

/** Sets the photo on the left, and beside it the number, the note and the stamped values. */
export async function layOutEntry(
  context: LayoutContext,
  { photo, heading }: Entry,
): Promise<EntryLayout> {
  const { typesetter, body } = context;
  const slotHeight = getSlotHeight(context);
  const scale = Math.min(
    MAX_PHOTO_WIDTH / photo.width,
    slotHeight / photo.height,
  );
  const photoSize = {
    width: photo.width * scale,
    height: photo.height * scale,
  };
  const x = body.x + photoSize.width + COLUMN_GAP;
  const right = body.x + body.width;

  const layOutNote = async (maxWidth: number) =>
    photo.note === ''
      ? []
      : typesetter.layOutUserText(photo.note, TEXT_STYLES.note, maxWidth);

  const headingLines = await typesetter.layOutText(
    heading,
    TEXT_STYLES.heading,
    right - x,
  );
  // The offset aligns the heading's capitals with the photo's top edge.
  const headingY = -4;
  const noteY = headingY + getTextHeight(headingLines) + BLOCK_GAP / 2;
  const fields = await layOutFields(context, photo, { x, y: noteY });
  const noteLines = await layOutNote(right - x);
  const noteHeight =
    noteLines.length === 0 ? 0 : getTextHeight(noteLines) + BLOCK_GAP;
  const isNoteBeside = noteY + noteHeight + fields.height <= slotHeight;
  const fieldsOffset = isNoteBeside ? noteHeight : 0;

  return {
    items: [
      { kind: 'photo', photo, x: body.x, y: 0, ...photoSize },
      ...stackLines(headingLines, { x, y: headingY }),
      ...stackLines(isNoteBeside ? noteLines : [], { x, y: noteY, right }),
      ...fields.items.map(item => ({ ...item, y: item.y + fieldsOffset })),
    ],
    height: Math.max(photoSize.height, noteY + fieldsOffset + fields.height),
    longNoteLines: isNoteBeside ? [] : await layOutNote(body.width),
  };
}
