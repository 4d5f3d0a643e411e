import { inflateSync } from 'node:zlib';

export interface PdfPage {
  size: number[];
  /** In drawing order. `y` is the baseline's distance from the page's bottom edge. */
  lines: { text: string; x: number; y: number }[];
  text: string;
  imageCount: number;
  urls: string[];
}

const findGroups = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), ([, group = '']) => group);

const decodeUtf16 = (hex: string) =>
  Buffer.from(hex.replaceAll(' ', ''), 'hex').swap16().toString('utf16le');

/** Reads the subset of PDF that the report uses. Text is decoded through the fonts' ToUnicode maps, as a viewer's search does. */
export function readPdf(bytes: Uint8Array = new Uint8Array()): PdfPage[] {
  const file = Buffer.from(bytes).toString('latin1');
  const offsets = findGroups(
    file.slice(file.lastIndexOf('\nxref\n')),
    /(\d{10}) \d{5} [fn]/g,
  );

  function readObject(id: string | undefined): string {
    const start = Number(offsets[Number(id)]);
    return file.slice(start, file.indexOf('\nendobj', start));
  }

  const readChild = (parent: string, key: string) =>
    readObject(new RegExp(`/${key} (\\d+) 0 R`).exec(parent)?.[1]);

  const readChildren = (parent: string, key: string) =>
    findGroups(
      new RegExp(`/${key} \\[(.*)\\]`).exec(parent)?.[1] ?? '',
      /(\d+) 0 R/g,
    ).map(readObject);

  function readStream(object: string): string {
    const [, content = ''] = /\nstream\n(.*)\nendstream/s.exec(object) ?? [];
    return inflateSync(Buffer.from(content, 'latin1')).toString('latin1');
  }

  function readCharacters(font: string): string[] {
    const map = readStream(readChild(font, 'ToUnicode'));
    const ranges = findGroups(map, /> \[(.*)\]/g).join('');
    return findGroups(ranges, /<(.*?)>/g).map(decodeUtf16);
  }

  function readPage(page: string): PdfPage {
    const resources = readChild(page, 'Resources');
    const content = readStream(readChild(page, 'Contents'));
    const fonts = new Map(
      findGroups(resources, /\/(F\d+) /g).map(name => [
        name,
        readCharacters(readChild(resources, name)),
      ]),
    );

    const lines = findGroups(content, /\nBT\n(.*?)\nET/gs).map(block => {
      const [, x, y] = /(\S+) (\S+) Tm/.exec(block) ?? [];
      const characters = fonts.get(/\/(F\d+)/.exec(block)?.[1] ?? '');
      const glyphs = findGroups(block, /<(\w+)>/g).join('');
      const text = findGroups(glyphs, /(.{4})/g)
        .map(glyph => characters?.[Number.parseInt(glyph, 16)])
        .join('')
        .replaceAll('\u00A0', ' ');
      return { text, x: Number(x), y: Number(y) };
    });

    return {
      size: findGroups(page, /\/MediaBox \[0 0 (.*)\]/g).flatMap(size =>
        size.split(' ').map(Number),
      ),
      lines,
      text: lines.map(line => line.text).join('\n'),
      imageCount: findGroups(content, /(\/I\d+) Do/g).length,
      urls: readChildren(page, 'Annots').flatMap(annotation =>
        findGroups(readChild(annotation, 'A'), /\/URI \((.*)\)/g),
      ),
    };
  }

  const catalog = readChild(file.slice(file.lastIndexOf('trailer')), 'Root');
  return readChildren(readChild(catalog, 'Pages'), 'Kids').map(readPage);
}
