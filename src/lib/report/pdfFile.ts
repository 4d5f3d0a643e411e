import type * as Fontkit from 'fontkit';
import type PdfKit from 'pdfkit';

import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import { joinChunks } from '~/lib/storage/joinChunks';
import type { FilePath, FileService } from '~/services/files';

import { PAPER_SIZES, type Box, type PaperSize, type TextStyle } from './style';

interface PdfOptions {
  paperSize: PaperSize;
  title: string;
  author: string;
  language: string;
  /** The content of TrueType files. */
  fonts: Record<TextStyle['font'], Uint8Array>;
}

/** Loads in several tasks, because fontkit alone takes about 100 ms. */
async function loadLibraries() {
  // fontkit decodes ASCII and UTF-16 through the global TextDecoder, and Expo's supports only UTF-8.
  const { TextDecoder } = require('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { TextDecoder });

  await yieldToEventLoop();
  require('fontkit/formats/TTFFont');
  await yieldToEventLoop();
  const fontkit: typeof Fontkit = require('fontkit');
  await yieldToEventLoop();
  const pdfkit: { PDFDocument: typeof PdfKit } = require('pdfkit');
  await yieldToEventLoop();
  return { fontkit, PDFDocument: pdfkit.PDFDocument };
}

/** A document without pages, whose output is streamed to `path`. */
export async function createPdfFile(
  files: FileService,
  path: FilePath,
  { paperSize, title, author, language, fonts }: PdfOptions,
) {
  const { fontkit, PDFDocument } = await loadLibraries();
  const { width, height } = PAPER_SIZES[paperSize];
  const document = new PDFDocument({
    size: [width, height],
    margin: 0,
    autoFirstPage: false,
    // Transparency needs this version.
    pdfVersion: '1.4',
    // The default is Helvetica, whose metrics the phone's build does not include.
    font: '',
    lang: language,
    displayTitle: true,
    info: { Title: title, Author: author, Creator: 'Northmark' },
  });
  document.registerFont('title', fonts.title).registerFont('body', fonts.body);
  const bodyFont = fontkit.create(fonts.body);
  if ('fonts' in bodyFont) throw new Error('fonts.body must be a single font');

  const chunks: Uint8Array[] = [];
  document.on('data', chunk => chunks.push(chunk));
  await files.writeFile(path, '');

  /** Writes the pending output, and lets rendering and input run. */
  async function flushOutput() {
    await yieldToEventLoop();
    await files.appendFile(path, joinChunks(chunks.splice(0)));
  }

  return {
    document,
    flushOutput,

    drawJpeg: (bytes: Uint8Array, { x, y, width, height }: Box) =>
      document.image(new Uint8Array(bytes).buffer, x, y, { width, height }),

    /** The two weights have the same characters. */
    hasGlyph: (character: string) =>
      bodyFont.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),

    async close() {
      document.flushPages();
      await yieldToEventLoop();
      await new Promise(resolve => document.on('end', resolve).end());
      await flushOutput();
    },
  };
}

export type PdfFile = Awaited<ReturnType<typeof createPdfFile>>;
