import piexif from 'piexifjs';

import { logError } from '~/lib/diagnostics/logError';
import { formatNorthSuffix, roundDirectionDeg } from '~/util/direction';
import { formatTime } from '~/util/time';

import { insertExifSegment, readExifSegment } from './exifSegment';
import { getGmtTime, getLocalTime } from './photoTime';
import {
  captureRecordSchema,
  type CaptureRecord,
  type ImageSize,
} from './types';

const { ExifIFD, GPSIFD, ImageIFD } = piexif;

// piexifjs predates EXIF 2.31, which added the first two tags, and has the wrong type for the third.
const OFFSET_TIME_ORIGINAL = 0x9011;
const CAMERA_ELEVATION_ANGLE = 0x9405;
Object.assign(piexif.TAGS.Exif, {
  [OFFSET_TIME_ORIGINAL]: { name: 'OffsetTimeOriginal', type: 'Ascii' },
  [CAMERA_ELEVATION_ANGLE]: { name: 'CameraElevationAngle', type: 'SRational' },
  [ExifIFD.UserComment]: { name: 'UserComment', type: 'Undefined' },
});

const SECOND_DENOMINATOR = 10_000;
const ASCII_CHARACTER_CODE = 'ASCII\0\0\0';

// The standard requires these tags in every JPEG, with the pixel dimensions.
const REQUIRED_IMAGE_TAGS = {
  [ImageIFD.XResolution]: [72, 1],
  [ImageIFD.YResolution]: [72, 1],
  [ImageIFD.ResolutionUnit]: 2, // Inches
  [ImageIFD.YCbCrPositioning]: 1, // Centred
};
const REQUIRED_EXIF_TAGS = {
  [ExifIFD.ExifVersion]: '0231',
  [ExifIFD.ComponentsConfiguration]: '\x01\x02\x03\x00', // Y, Cb, Cr
  [ExifIFD.FlashpixVersion]: '0100',
  [ExifIFD.ColorSpace]: 1, // sRGB
};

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
    tags[GPSIFD.GPSImgDirection] = toRational(roundDirectionDeg(headingDeg, 2));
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

function buildAngleTags({ elevationDeg, headingAccuracyDeg }: CaptureRecord) {
  const tags: Tags = {};
  if (elevationDeg !== null) {
    tags[CAMERA_ELEVATION_ANGLE] = [Math.round(elevationDeg * 100), 100];
  }
  if (headingAccuracyDeg !== null) {
    // EXIF has no tag for this accuracy.
    tags[ExifIFD.UserComment] =
      `${ASCII_CHARACTER_CODE}Heading accuracy: ${Math.ceil(headingAccuracyDeg)} degrees`;
  }
  return tags;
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
  { width, height }: ImageSize,
): Uint8Array {
  const payload = piexif.dump({
    '0th': {
      ...REQUIRED_IMAGE_TAGS,
      [ImageIFD.Orientation]: 1, // Upright
      [ImageIFD.Software]: 'Northmark',
    },
    Exif: {
      ...REQUIRED_EXIF_TAGS,
      [ExifIFD.PixelXDimension]: width,
      [ExifIFD.PixelYDimension]: height,
      [ExifIFD.MakerNote]: encodeRecord(record),
      ...buildTimeTags(record),
      ...buildAngleTags(record),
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
  } catch (error) {
    logError('readCaptureRecord', error);
    return {};
  }
}
