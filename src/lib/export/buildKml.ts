import { XMLBuilder } from 'fast-xml-parser';

import { buildXml, type XmlElement } from '~/lib/xml/buildXml';

import type { ExportRecord } from './record';

const PREVIEW_WIDTH_PX = '400';

const htmlBuilder = new XMLBuilder({
  ignoreAttributes: false,
  suppressEmptyNode: true,
});

/** A viewer renders the description as HTML, so its text is escaped once for HTML and again for XML. */
function buildDescription(record: ExportRecord): string {
  const time = record.local_time ?? record.gmt;
  return htmlBuilder.build({
    img: { '@_src': record.file, '@_width': PREVIEW_WIDTH_PX },
    p: [record.note, record.place_name, time].filter(text => text !== null),
  });
}

function buildPlacemark(record: ExportRecord): XmlElement {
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

/** Returns a KML 2.2 document with a placemark for each photo that has a position. */
export function buildKml(records: ExportRecord[]): string {
  return buildXml({
    kml: {
      '@_xmlns': 'http://www.opengis.net/kml/2.2',
      Document: {
        Placemark: records
          .filter(record => record.latitude !== null)
          .map(buildPlacemark),
      },
    },
  });
}
