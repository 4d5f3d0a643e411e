import type * as FastXmlParser from 'fast-xml-parser';

/** Keys that start with `@_` are attributes. An array repeats its element, and `undefined` omits it. */
export interface XmlElement {
  [name: string]: string | XmlElement | XmlElement[] | undefined;
}

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

// XML 1.0 cannot hold other characters, even as character references. Unpaired surrogates match too.
const INVALID_CHARACTERS =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export function removeInvalidXmlCharacters(text: string): string {
  return text.replace(INVALID_CHARACTERS, '');
}

/** Returns a well-formed document for any text values. `document` has one key, the root element. */
export function buildXml(document: XmlElement): string {
  const { XMLBuilder }: typeof FastXmlParser = require('fast-xml-parser');
  const builder = new XMLBuilder({
    format: true,
    ignoreAttributes: false,
    // By default the builder writes an attribute whose value is "true" without a value, which is not XML.
    suppressBooleanAttributes: false,
  });
  return XML_DECLARATION + removeInvalidXmlCharacters(builder.build(document));
}
