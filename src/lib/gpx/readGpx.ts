import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { SaxesParser } from 'saxes';

import { runTask, type Task } from '~/lib/async/task';

import { createContentBuilder } from './contentBuilder';
import { assertWithinLimit, GpxError } from './errors';
import { BYTES_PER_MB } from './limits';
import type { GpxContent } from './types';

const CHUNK_SIZE_BYTES = 8192;

// Names copied from web pages bring HTML entities and control characters. The parser can continue after these.
const RECOVERABLE_ERROR_PATTERN =
  /(undefined entity|malformed character entity|disallowed character)\.$/;
const MAX_RECOVERED_ERROR_COUNT = 1000;

const ROOT_END_TAG_PATTERN = /<\/(?:[\w.-]+:)?gpx\s*>/;
const TAIL_LENGTH = 256;

/** Decodes and parses one chunk a step, so that neither the text nor a document tree is ever held whole. */
export function* parseGpx(
  bytes: Uint8Array,
  onProgress?: (fraction: number) => void,
): Task<GpxContent> {
  assertWithinLimit('sizeMb', bytes.length / BYTES_PER_MB);

  const encoding = getEncoding(bytes.subarray(0, CHUNK_SIZE_BYTES), {
    defaultEncoding: 'utf-8',
  });
  const decoder = new TextDecoder(encoding);
  const builder = createContentBuilder();
  const parser = new SaxesParser({ xmlns: false });
  parser.ENTITIES.nbsp = '\u00A0';

  let writtenLength = 0;
  let tail = '';
  let lastTagLineNumber = 0;
  let lastTagWrittenLength = 0;
  let recoveredErrorCount = 0;
  let isAtEnd = false;

  function markTag() {
    lastTagLineNumber = parser.line;
    lastTagWrittenLength = writtenLength;
  }

  function createSyntaxError(message: string): GpxError {
    if (writtenLength === 0) return new GpxError({ cause: 'empty' });
    if (lastTagLineNumber === 0) return new GpxError({ cause: 'notGpx' });
    if (isAtEnd && !ROOT_END_TAG_PATTERN.test(tail)) {
      return new GpxError({ cause: 'truncated' });
    }
    // The parser notices a bare "&" only at the next ";" or at the end of the file.
    const isLate = isAtEnd || message.includes('entity');
    const lineNumber = isLate ? lastTagLineNumber : parser.line;
    return new GpxError({ cause: 'malformed', lineNumber });
  }

  parser.on('opentag', ({ name, attributes }) => {
    builder.openElement(name, attributes);
    markTag();
  });
  parser.on('closetag', ({ name }) => {
    builder.closeElement(name);
    markTag();
  });
  parser.on('text', builder.addText);
  parser.on('cdata', builder.addText);
  parser.on('error', ({ message }) => {
    const isRecoverable =
      RECOVERABLE_ERROR_PATTERN.test(message) &&
      ++recoveredErrorCount <= MAX_RECOVERED_ERROR_COUNT;
    if (!isRecoverable) throw createSyntaxError(message);
  });

  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    const end = Math.min(start + CHUNK_SIZE_BYTES, bytes.length);
    const decoded = decoder.decode(bytes.subarray(start, end), {
      stream: end < bytes.length,
    });
    // XML forbids white space before the declaration, but some servers add it.
    const text = writtenLength === 0 ? decoded.trimStart() : decoded;

    writtenLength += text.length;
    tail = (tail + text).slice(-TAIL_LENGTH);
    parser.write(text);
    // The parser buffers a value until it ends.
    assertWithinLimit('valueLength', writtenLength - lastTagWrittenLength);
    onProgress?.(end / bytes.length);
    yield;
  }

  isAtEnd = true;
  parser.close();
  return builder.content;
}

/** Reads GPX 1.0 and 1.1 in the declared encoding. Rejects with a GpxError. */
export function readGpx(bytes: Uint8Array): Promise<GpxContent> {
  return runTask(parseGpx(bytes));
}
