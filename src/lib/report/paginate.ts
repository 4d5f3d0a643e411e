import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import { isolateText } from '~/lib/text/isolateText';

import type { Section } from './content';
import { ENTRY_GAP, getSlotHeight, layOutEntry } from './entryLayout';
import { stackLines } from './stackLines';
import { TEXT_STYLES } from './style';
import { getTextHeight } from './typesetter';
import type { Entry, LayoutContext, PageItem } from './types';

/** More numbers than this are hard to find on one page. */
const MAX_OVERVIEW_POINT_COUNT = 100;

/** A coarser position can be far outside the site, and would shrink the other points to one cluster. */
const MAX_OVERVIEW_ACCURACY_M = 100;

const BLOCK_GAP = 10;

type PageHandler = (items: PageItem[]) => Promise<void> | void;

async function paginateOverviews(
  { typesetter, format: { t }, body }: LayoutContext,
  { name, entries }: Section,
  onPage: PageHandler,
) {
  const located = entries.filter(({ photo }) => photo.lat !== null);
  const shown = located.filter(
    ({ photo }) => (photo.accuracyM ?? 0) <= MAX_OVERVIEW_ACCURACY_M,
  );
  const unlocatedCount = entries.length - located.length;
  const coarseCount = located.length - shown.length;
  const isSplit = shown.length > MAX_OVERVIEW_POINT_COUNT;
  const caption = [
    unlocatedCount > 0 &&
      t('{{count}} photos have no position and are not shown here.', {
        count: unlocatedCount,
      }),
    coarseCount > 0 &&
      t(
        '{{count}} photos have only an approximate position and are not shown here.',
        { count: coarseCount },
      ),
  ]
    .filter(Boolean)
    .join('\n');
  const captionLines =
    caption === ''
      ? []
      : await typesetter.layOutText(caption, TEXT_STYLES.label, body.width);

  while (shown.length > 0) {
    const pageEntries = shown.splice(0, MAX_OVERVIEW_POINT_COUNT);
    const heading = [
      t('Overview'),
      name && isolateText(name),
      isSplit && `${pageEntries[0]?.number}–${pageEntries.at(-1)?.number}`,
    ]
      .filter(Boolean)
      .join(' · ');
    const lines = [
      ...(await typesetter.layOutText(
        heading,
        TEXT_STYLES.heading,
        body.width,
      )),
      ...captionLines,
    ];
    const offsetY = getTextHeight(lines) + BLOCK_GAP;

    await onPage([
      ...stackLines(lines, body),
      {
        kind: 'overview',
        entries: pageEntries,
        ...body,
        y: body.y + offsetY,
        height: body.height - offsetY,
      },
    ]);
  }
}

async function paginateEntries(
  context: LayoutContext,
  entries: readonly Entry[],
  onPage: PageHandler,
) {
  const { typesetter, format, body } = context;
  const right = body.x + body.width;
  const bottom = body.y + body.height;
  const slotHeight = getSlotHeight(context);
  const items: PageItem[] = [];
  // The bottom of the page's content, and of the last entry's slot, which a landscape photo does not fill.
  let y = body.y;
  let slotBottom = body.y;

  async function finishPage() {
    await onPage(items.splice(0));
    y = body.y;
    slotBottom = body.y;
  }

  async function continueOnNextPage({ heading }: Entry) {
    await finishPage();
    const lines = await typesetter.layOutText(
      format.t('{{photo}}, continued', { photo: heading }),
      TEXT_STYLES.heading,
      body.width,
    );
    items.push(...stackLines(lines, body));
    y += getTextHeight(lines) + BLOCK_GAP;
  }

  for (const entry of entries) {
    await yieldToEventLoop();
    const layout = await layOutEntry(context, entry);
    const height = Math.max(
      slotHeight,
      layout.height +
        (layout.longNoteLines.length === 0
          ? 0
          : BLOCK_GAP + getTextHeight(layout.longNoteLines)),
    );

    if (items.length > 0 && y + ENTRY_GAP + height > bottom) await finishPage();
    if (items.length > 0) {
      // Rounding down keeps a floating-point error from pushing the last line over the page's end.
      const maxY = Math.floor(bottom - height);
      y = Math.min(Math.max(y, slotBottom) + ENTRY_GAP, maxY);
      items.push({ kind: 'rule', y: y - ENTRY_GAP / 2 });
    }
    const top = y;
    items.push(...layout.items.map(item => ({ ...item, y: top + item.y })));

    slotBottom = top + slotHeight;

    y += layout.height;
    if (layout.longNoteLines.length > 0) y += BLOCK_GAP;
    for (const line of layout.longNoteLines) {
      if (y + line.height > bottom) await continueOnNextPage(entry);
      items.push(...stackLines([line], { x: body.x, y, right }));
      y += line.height;
    }
  }
  await finishPage();
}

/** Calls `onPage` with each page's content: for every section its overviews, then two photos a page. It keeps only one page. */
export async function paginateReport(
  context: LayoutContext,
  sections: readonly Section[],
  onPage: PageHandler,
): Promise<void> {
  for (const section of sections) {
    await paginateOverviews(context, section, onPage);
    await paginateEntries(context, section.entries, onPage);
  }
}
