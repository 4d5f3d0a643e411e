import { findAnglePairs } from './parsing/angleSearch';
import { extractGridReferences } from './parsing/gridReference';
import { extractLinks } from './parsing/linkText';
import { getLinkCoordinateTexts } from './parsing/mapLink';
import { mergeFindings } from './parsing/mergeFindings';
import { normalizeText } from './parsing/normalizeText';
import type { Finding, ParseOptions, ParseResult } from './parsing/result';

export type { ParseResult } from './parsing/result';

/** Allows for a long map link. */
const MAX_TEXT_LENGTH = 2000;
/** More are a table or a track, not a choice to offer. */
const MAX_FINDING_COUNT = 6;

function findInText(text: string, options: ParseOptions): Finding[] {
  const { findings, remainingText } = extractGridReferences(
    normalizeText(text),
    options,
  );
  return [...findings, ...findAnglePairs(remainingText, options)];
}

function findInLink(link: string, options: ParseOptions): Finding[] {
  return (
    getLinkCoordinateTexts(link)
      .map(text => findInText(text, options))
      .find(findings => findings.length > 0) ?? []
  );
}

/**
 * Reads a typed or pasted position, on its own or within other text: DD, DDM, DMS, UTM, MGRS, a British, Irish or
 * Swiss grid reference, a geo: URI or a map link.
 */
export function parseCoordinates(
  text: string,
  options: ParseOptions = {},
): ParseResult {
  const { links, remainingText } = extractLinks(text.slice(0, MAX_TEXT_LENGTH));
  const failure: ParseResult = {
    status: links.length > 0 ? 'unreadableLink' : 'unrecognized',
  };
  if (text.length > MAX_TEXT_LENGTH) return failure;

  const findings = [
    ...links.flatMap(link => findInLink(link, options)),
    ...findInText(remainingText, options),
  ];
  if (findings.length > MAX_FINDING_COUNT) return failure;

  // Ignoring a mistyped pair would choose the other one without a question.
  const invalid = findings.find(finding => 'invalidField' in finding);
  if (invalid) return { status: 'outOfRange', field: invalid.invalidField };

  const positions = mergeFindings(
    findings.filter(finding => 'positions' in finding),
  );
  if (positions.length > 1) return { status: 'ambiguous', positions };
  return positions[0] ? { status: 'valid', position: positions[0] } : failure;
}

/** Text with a link is never sent to the search server, whatever `parseCoordinates` makes of it. */
export function containsLink(text: string): boolean {
  return extractLinks(text.slice(0, MAX_TEXT_LENGTH)).links.length > 0;
}
