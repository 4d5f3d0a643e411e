import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';

// Expo implements TextDecoder in JavaScript, where one call for 20 MB blocks for more than a second.
const CHUNK_SIZE_BYTES = 500_000;

// A chunk that ends before this ASCII byte cannot split a character.
const TAG_START_BYTE = '<'.charCodeAt(0);

/** Decodes UTF-8 and drops a byte-order mark. Rejects when `bytes` is not valid UTF-8. */
export async function decodeXml(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  let start = 0;

  while (start < bytes.length) {
    if (start > 0) await yieldToEventLoop();

    const tagIndex = bytes.indexOf(TAG_START_BYTE, start + CHUNK_SIZE_BYTES);
    const end = tagIndex === -1 ? bytes.length : tagIndex;
    chunks.push(decoder.decode(bytes.subarray(start, end)));
    start = end;
  }
  return chunks.join('');
}
