import piexif from 'piexifjs';

import { formatNorthSuffix } from '~/util/direction';
import { formatTime } from '~/util/time';

import { insertExifSegment, readExifSegment } from './exifSegment';
import { getGmtTime, getLocalTime } from './photoTime';
import { type CaptureRecord, captureRecordSchema } from './types';

const { ExifIFD, GPSIFD, ImageIFD } = piexif;

// piexifjs predates EXIF 2.31, which added this tag.
const OFFSET_TIME_ORIGINAL = 0x9011;
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = {
  name: 'OffsetTimeOriginal',
  type: 'Ascii',
};

const UPRIGHT_ORIENTATION = 1;
const SECOND_DENOMINATOR = 10_000;

type Rational = [numerator: number, denominator: number];
type Tags = Record<number, string | number | number[] | Rational[]>;

function toRational(value: number): Rational {
  return [Math.round(Math.abs(value) * 100), 100];
}

/** Rounds before splitting, so the seconds never reach 60. */
function toDegreesMinutesSeconds(angleDeg: number): Rational[] {
  const unitsPerMinute = 60 * SECOND_DENOMINATOR;
  const units = Math.round(Math.abs(angleDeg) * 60 * unitsPerMinute);
  const minutes = Math.floor(units / unitsPerMinute);
  return [
    [Math.floor(minutes / 60), 1],
    [minutes % 60, 1],
    [units % unitsPerMinute, SECOND_DENOMINATOR],
  ];
}

function buildGpsTags(record: CaptureRecord): Tags {
  const { lat, lon, accuracyM, altM, headingDeg, northReference } = record;
  const tags: Tags = {};

  if (lat !== null && lon !== null) {
    tags[GPSIFD.GPSLatitudeRef] = lat < 0 ? 'S' : 'N';
    tags[GPSIFD.GPSLatitude] = toDegreesMinutesSeconds(lat);
    tags[GPSIFD.GPSLongitudeRef] = lon < 0 ? 'W' : 'E';
    tags[GPSIFD.GPSLongitude] = toDegreesMinutesSeconds(lon);
    tags[GPSIFD.GPSMapDatum] = 'WGS-84';
  }
  if (accuracyM !== null) {
    tags[GPSIFD.GPSHPositioningError] = toRational(accuracyM);
  }
  if (altM !== null) {
    tags[GPSIFD.GPSAltitudeRef] = altM < 0 ? 1 : 0;
    tags[GPSIFD.GPSAltitude] = toRational(altM);
  }
  if (headingDeg !== null && northReference !== null) {
    tags[GPSIFD.GPSImgDirectionRef] = formatNorthSuffix(northReference);
    // The tag's range ends at 359.99.
    tags[GPSIFD.GPSImgDirection] = [Math.round(headingDeg * 100) % 36_000, 100];
  }
  return Object.keys(tags).length === 0
    ? tags
    : { ...tags, [GPSIFD.GPSVersionID]: [2, 3, 0, 0] };
}

function buildTimeTags(record: CaptureRecord): Tags {
  if (!record.isLocalTimeStamped && !record.isGmtStamped) return {};

  const time = record.isLocalTimeStamped
    ? getLocalTime(record)
    : getGmtTime(record);
  return {
    [ExifIFD.DateTimeOriginal]: formatTime(time, 'exifDateTime'),
    [OFFSET_TIME_ORIGINAL]: formatTime(time, 'utcOffset'),
  };
}

/** The result is ASCII, which is all that piexifjs writes. It omits a time that is switched off. */
function encodeRecord({ takenAt, utcOffsetMinutes, ...rest }: CaptureRecord) {
  return encodeURIComponent(
    JSON.stringify({
      ...rest,
      ...((rest.isLocalTimeStamped || rest.isGmtStamped) && { takenAt }),
      ...(rest.isLocalTimeStamped && { utcOffsetMinutes }),
    }),
  );
}

/** Adds the standard tags, and the record itself as the maker note, from which a lost row is rebuilt. */
export function addExifTags(
  jpegBytes: Uint8Array,
  record: CaptureRecord,
): Uint8Array {
  const payload = piexif.dump({
    '0th': {
      [ImageIFD.Orientation]: UPRIGHT_ORIENTATION,
      [ImageIFD.Software]: 'Northmark',
    },
    Exif: {
      [ExifIFD.ExifVersion]: '0231',
      [ExifIFD.MakerNote]: encodeRecord(record),
      ...buildTimeTags(record),
    },
    GPS: buildGpsTags(record),
  });
  return insertExifSegment(jpegBytes, payload);
}

/** Returns the fields that `addExifTags` stored; none if the maker note is absent or damaged. */
export function readCaptureRecord(
  jpegBytes: Uint8Array,
): Partial<CaptureRecord> {
  try {
    const payload = readExifSegment(jpegBytes);
    if (payload === null) return {};

    const makerNote = piexif.load(payload).Exif?.[ExifIFD.MakerNote];
    return captureRecordSchema
      .partial()
      .parse(JSON.parse(decodeURIComponent(makerNote)));
  } catch {
    return {};
  }
}
