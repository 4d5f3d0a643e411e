import { XMLValidator } from 'fast-xml-parser';

import { GpxError, MAX_GPX_WAYPOINT_COUNT } from './types';

/** A range of the document's text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface GpxSections {
  waypointRanges: TextRange[];
  trackCount: number;
  routeCount: number;
}

const ROOT_START_TAG = /<(?:[\w.-]+:)?gpx[\s/>]/;
const ROOT_END_TAG = /<\/(?:[\w.-]+:)?gpx\s*>/;

// Comments and CDATA are sections too, so that tags inside them are passed over.
const SECTION_START =
  /<!--|<!\[CDATA\[|<((?:[\w.-]+:)?(wpt|trk|rte|metadata|extensions))(?:\s[^<>]*|\/)?>/;

function getSectionEnd(text: string, start: RegExpExecArray): number {
  const [startToken, qualifiedName] = start;
  const contentStart = start.index + startToken.length;
  if (startToken.endsWith('/>')) return contentStart;

  let endToken = /\]\]>/g;
  if (startToken === '<!--') endToken = /-->/g;
  if (qualifiedName) endToken = new RegExp(`</${qualifiedName}\\s*>`, 'g');

  endToken.lastIndex = contentStart;
  if (!endToken.test(text)) throw createSyntaxError(text);
  return endToken.lastIndex;
}

function createSyntaxError(text: string): GpxError {
  return new GpxError(
    ROOT_END_TAG.test(text)
      ? { cause: 'malformed', lineNumber: null }
      : { cause: 'truncated' },
  );
}

/**
 * Locates the waypoints and validates the text between the root's children. Track points make up most of a
 * large file, and an XML parser would block the JavaScript thread for many seconds only to discard them.
 */
export function splitGpx(text: string): GpxSections {
  if (text.trim() === '') throw new GpxError({ cause: 'empty' });
  if (!ROOT_START_TAG.test(text)) throw new GpxError({ cause: 'notGpx' });

  const sections: GpxSections = {
    waypointRanges: [],
    trackCount: 0,
    routeCount: 0,
  };
  const sectionStart = new RegExp(SECTION_START, 'g');
  let outerXml = '';
  let end = 0;

  for (let match; (match = sectionStart.exec(text));) {
    outerXml += text.slice(end, match.index);
    end = getSectionEnd(text, match);
    sectionStart.lastIndex = end;

    const [, , name] = match;
    if (name === 'trk') sections.trackCount++;
    if (name === 'rte') sections.routeCount++;
    if (name === 'wpt')
      sections.waypointRanges.push({ start: match.index, end });

    if (sections.waypointRanges.length > MAX_GPX_WAYPOINT_COUNT) {
      throw new GpxError({
        cause: 'tooManyWaypoints',
        maxCount: MAX_GPX_WAYPOINT_COUNT,
      });
    }
  }
  outerXml += text.slice(end);

  if (XMLValidator.validate(outerXml.trim()) !== true) {
    throw createSyntaxError(text);
  }
  return sections;
}
