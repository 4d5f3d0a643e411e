import { crc32 } from 'node:zlib';

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse } from 'csv-parse/sync';

const END_RECORD_SIGNATURE = Buffer.from('PK\x05\x06');
const CENTRAL_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;
const UTF8_FLAG = 1 << 11;

/**
 * Reads the uncompressed entries of a ZIP through its central directory and checks their CRC-32. It follows PKWARE's
 * APPNOTE and shares no code with the library that writes the archive.
 */
export function readZip(bytes: Uint8Array): Map<string, Buffer> {
  const archive = Buffer.from(bytes);
  const endOffset = archive.lastIndexOf(END_RECORD_SIGNATURE);
  const entryCount = archive.readUInt16LE(endOffset + 10);
  const entries = new Map<string, Buffer>();
  let header = archive.subarray(archive.readUInt32LE(endOffset + 16));

  for (let index = 0; index < entryCount; index++) {
    const nameEnd = CENTRAL_HEADER_SIZE + header.readUInt16LE(28);
    const encoding = header.readUInt16LE(8) & UTF8_FLAG ? 'utf8' : 'latin1';
    const name = header.toString(encoding, CENTRAL_HEADER_SIZE, nameEnd);

    const local = archive.subarray(header.readUInt32LE(42));
    const start =
      LOCAL_HEADER_SIZE + local.readUInt16LE(26) + local.readUInt16LE(28);
    const content = local.subarray(start, start + header.readUInt32LE(20));
    if (crc32(content) !== header.readUInt32LE(16)) {
      throw new Error(`CRC-32 of entry ${name} does not match its content`);
    }

    entries.set(name, content);
    header = header.subarray(
      nameEnd + header.readUInt16LE(30) + header.readUInt16LE(32),
    );
  }
  return entries;
}

/** Reads the year of the MS-DOS modification date in the first local header. */
export function readFirstEntryYear(bytes: Uint8Array): number {
  return 1980 + (Buffer.from(bytes).readUInt16LE(12) >> 9);
}

export function readCsv(
  content: Buffer | string = '',
): Record<string, string>[] {
  return parse(content, { bom: true, columns: true, record_delimiter: '\r\n' });
}

/** Throws unless the KML is well formed. */
export function readPlacemarks(content: Buffer | string = '') {
  const document = new DOMParser({
    onError: onWarningStopParsing,
  }).parseFromString(content.toString(), 'text/xml');
  const placemarks = document.getElementsByTagNameNS(
    'http://www.opengis.net/kml/2.2',
    'Placemark',
  );

  return Array.from(placemarks, placemark => {
    const getText = (tagName: string) =>
      placemark.getElementsByTagName(tagName)[0]?.textContent;
    const fields = Array.from(placemark.getElementsByTagName('Data'), field => [
      field.getAttribute('name'),
      field.getElementsByTagName('value')[0]?.textContent,
    ]);
    return {
      name: getText('name'),
      description: getText('description'),
      when: getText('when'),
      coordinates: getText('coordinates'),
      fields: Object.fromEntries(fields),
    };
  });
}
