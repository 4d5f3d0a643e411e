// piexifjs's own insert() and load() need the whole JPEG as a string, which costs seconds on a phone.

const START_OF_IMAGE = [0xff, 0xd8];
const JFIF_MARKER = 0xffe0;
const EXIF_MARKER = 0xffe1;
const MARKER_SIZE = 2;
const LENGTH_SIZE = 2;
const PAYLOAD_OFFSET = START_OF_IMAGE.length + MARKER_SIZE + LENGTH_SIZE;
const MAX_PAYLOAD_SIZE = 0xffff - LENGTH_SIZE;

function readFirstSegment(jpegBytes: Uint8Array) {
  const view = new DataView(jpegBytes.buffer, jpegBytes.byteOffset);
  const lengthOffset = START_OF_IMAGE.length + MARKER_SIZE;
  return {
    marker: view.getUint16(START_OF_IMAGE.length),
    endOffset: lengthOffset + view.getUint16(lengthOffset),
  };
}

/** Puts `payload`, one character per byte, in place of the JFIF segment; both formats claim the first position. */
export function insertExifSegment(
  jpegBytes: Uint8Array,
  payload: string,
): Uint8Array {
  if (payload.length > MAX_PAYLOAD_SIZE) {
    throw new RangeError(
      `payload must have at most ${MAX_PAYLOAD_SIZE} bytes, received ${payload.length}`,
    );
  }
  const { marker, endOffset } = readFirstSegment(jpegBytes);
  const body = jpegBytes.subarray(
    marker === JFIF_MARKER ? endOffset : START_OF_IMAGE.length,
  );

  const result = new Uint8Array(PAYLOAD_OFFSET + payload.length + body.length);
  const view = new DataView(result.buffer);
  result.set(START_OF_IMAGE);
  view.setUint16(START_OF_IMAGE.length, EXIF_MARKER);
  view.setUint16(PAYLOAD_OFFSET - LENGTH_SIZE, LENGTH_SIZE + payload.length);
  result.set(
    Array.from(payload, character => character.charCodeAt(0)),
    PAYLOAD_OFFSET,
  );
  result.set(body, PAYLOAD_OFFSET + payload.length);
  return result;
}

/** Returns the payload that `insertExifSegment` wrote, or null if the JPEG starts with another segment. */
export function readExifSegment(jpegBytes: Uint8Array): string | null {
  const { marker, endOffset } = readFirstSegment(jpegBytes);
  return marker === EXIF_MARKER
    ? String.fromCharCode(...jpegBytes.subarray(PAYLOAD_OFFSET, endOffset))
    : null;
}
