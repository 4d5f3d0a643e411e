import { XMLBuilder } from 'fast-xml-parser';

import {
  removeInvalidXmlCharacters,
  type XmlElement,
} from '~/lib/xml/buildXml';

import type { ExportRecord } from './record';

const DOCUMENT_START =
  '<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n';
const DOCUMENT_END = '</Document></kml>\n';

const PREVIEW_WIDTH_PX = '400';

const builder = new XMLBuilder({
  ignoreAttributes: false,
  suppressEmptyNode: true,
});

/** A viewer renders the description as HTML, so its text is escaped once for HTML and again for XML. */
function buildDescription(record: ExportRecord): string {
  const time = record.local_time ?? record.gmt;
  return builder.build({
    img: { '@_src': record.file, '@_width': PREVIEW_WIDTH_PX },
    p: [record.note, record.place_name, time].filter(text => text !== null),
  });
}

function buildPlacemarkElement(record: ExportRecord): XmlElement {
  const time = record.local_time ?? record.gmt;
  const { longitude, latitude, altitude_m } = record;

  // The schema fixes the order of the child elements.
  return {
    name: record.file,
    description: buildDescription(record),
    TimeStamp: time === null ? undefined : { when: time },
    ExtendedData: {
      Data: Object.entries(record)
        .filter(([, value]) => value !== null)
        .map(([name, value]) => ({ '@_name': name, value: String(value) })),
    },
    Point: {
      coordinates: [longitude, latitude, altitude_m]
        .filter(value => value !== null)
        .join(),
    },
  };
}

/** Returns one line of KML, or no text for a photo without a position. One tree of all photos would block the UI. */
export function buildPlacemark(record: ExportRecord): string {
  if (record.latitude === null) return '';

  const xml = builder.build({ Placemark: buildPlacemarkElement(record) });
  return `${removeInvalidXmlCharacters(xml)}\n`;
}

/** Returns a KML 2.2 document of results of `buildPlacemark`. */
export function buildKml(placemarks: string[]): string {
  return DOCUMENT_START + placemarks.join('') + DOCUMENT_END;
}
