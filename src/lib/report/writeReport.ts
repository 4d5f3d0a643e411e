import { runTask, type Task } from '~/lib/async/task';
import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import { logError } from '~/lib/diagnostics/logError';
import type { Photo } from '~/lib/photos/types';
import type { Services } from '~/services';
import type { FilePath } from '~/services/files';

import { buildSections } from './content';
import { drawOverview } from './drawOverview';
import { createPageFrame } from './pageFrame';
import { paginateReport } from './paginate';
import { createPdfFile } from './pdfFile';
import { encodeReportImage, getImageLimitBytes } from './photoImage';
import { COLORS, TEXT_STYLES, type Box } from './style';
import { createTypesetter } from './typesetter';
import type { PageItem, ReportOptions } from './types';

/** The share of the progress that counting the pages takes. */
const COUNTING_FRACTION = 0.1;

/**
 * Writes a PDF of `photos`, which are oldest first, with one page and one photo in memory at a time. Resolves to the
 * photos whose image could not be read, which keep their entry. An error from `onProgress` stops it.
 */
export async function writeReport(
  services: Pick<Services, 'files' | 'imageResizer' | 'imaging'>,
  path: FilePath,
  photos: readonly Photo[],
  options: ReportOptions,
  onProgress: (fraction: number) => void,
): Promise<Photo[]> {
  const { format } = options;
  const pdfFile = await createPdfFile(services.files, path, {
    ...options,
    title: options.title || format.t('Photo report'),
    language: format.language,
    fonts: await services.imaging.loadStampFonts(),
  });
  const { document } = pdfFile;
  const typesetter = createTypesetter(pdfFile, services.imaging);
  const { body, headerItems, drawFrame } = await createPageFrame(
    document,
    typesetter,
    photos,
    options,
  );
  const context = { document, typesetter, format, body };
  const sections = buildSections(photos, format.t);
  const unreadablePhotos: Photo[] = [];

  async function drawPhoto(photo: Photo, box: Box, limitBytes: number) {
    try {
      pdfFile.drawJpeg(
        await encodeReportImage(services, photo, limitBytes),
        box,
      );
    } catch (error) {
      logError('encodeReportImage', error);
      unreadablePhotos.push(photo);
      const { x, y, width, height } = box;
      const text = format.t('This photo cannot be shown');
      document.rect(x, y, width, height).fill(COLORS.panel);
      typesetter.drawText(text, TEXT_STYLES.label, {
        x: x + (width - typesetter.measureWidth(text, TEXT_STYLES.label)) / 2,
        y: y + (height - TEXT_STYLES.label.lineHeight) / 2,
      });
    }
  }

  function* drawItems(items: PageItem[]): Task<void> {
    for (const item of items) {
      if (item.kind === 'rule') {
        document.rect(body.x, item.y, body.width, 0.5).fill(COLORS.rule);
      } else if (item.kind === 'overview') {
        yield* drawOverview(context, item.entries, item);
      } else if (item.kind === 'text') {
        const { line, x, y, url } = item;
        typesetter.drawLine(line, item);
        if (url) document.link(x, y, line.width, line.height, url);
      }
      yield;
    }
  }

  // A written page cannot be changed, and its footer has the total, so a first pass only measures.
  let pageCount = 0;
  let photoCount = 0;
  let rasterizedTextBytes = 0;
  await paginateReport(context, sections, items => {
    pageCount++;
    for (const item of [...headerItems, ...items]) {
      if (item.kind === 'photo') photoCount++;
      if (item.kind === 'text') {
        rasterizedTextBytes += item.line.jpegBytes?.length ?? 0;
      }
    }
    onProgress((COUNTING_FRACTION * photoCount) / photos.length);
  });

  const limitBytes = getImageLimitBytes(photos.length, rasterizedTextBytes);
  let pageNumber = 0;
  await paginateReport(context, sections, async items => {
    await yieldToEventLoop();
    // This compresses the previous page, which takes a task of its own.
    document.addPage();
    await yieldToEventLoop();
    drawFrame(++pageNumber, pageCount);
    await runTask(drawItems(items));
    for (const item of items) {
      if (item.kind === 'photo') await drawPhoto(item.photo, item, limitBytes);
    }
    await pdfFile.flushOutput();
    onProgress(
      COUNTING_FRACTION + ((1 - COUNTING_FRACTION) * pageNumber) / pageCount,
    );
  });

  await pdfFile.close();
  return unreadablePhotos;
}
