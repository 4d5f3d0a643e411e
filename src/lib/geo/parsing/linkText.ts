const LINK_STARTS = [
  String.raw`[a-z]{2,20}:\/\/|www\.|google\.navigation:|bingmaps:`,
  // Within other text, "geo:" can be a label.
  String.raw`^geo:|geo:(?=0,0\?|-?\d{1,2}\.)`,
  // A list of domains, since "St.Anton/Arlberg" is a search.
  String.raw`[\w.-]{1,40}\.(?:com|org|net|app|apple|gl|co|io|me|ly|link|page|ch|cz|de|es|fr|ie|ru|uk)[/?]`,
];
const LINK = new RegExp(
  String.raw`\b(?:${LINK_STARTS.join('|')})[^\s<>]+`,
  'gi',
);
const PUNCTUATION_AT_END = /[.,;:!?)\]"']{1,8}$/;
/** As HTML, a second escaping of it and JSON write it. */
const ESCAPED_AMPERSAND = /&(?:amp;|amp%3B|#0?38;|#x26;){1,3}|\\u0026/gi;
const SPACE_AFTER_LATITUDE = /([:=@]-?\d{1,2}\.\d{1,20},) (?=-?\d)/g;

/** Returns the links of `text`, with or without a scheme, and the text without them. */
export function extractLinks(text: string): {
  links: string[];
  remainingText: string;
} {
  const repairedText = text
    .trim()
    .replace(ESCAPED_AMPERSAND, '&')
    .replace(SPACE_AFTER_LATITUDE, '$1');

  return {
    links: (repairedText.match(LINK) ?? []).map(link =>
      link.replace(PUNCTUATION_AT_END, ''),
    ),
    remainingText: repairedText.replace(LINK, '\n'),
  };
}

export function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' '));
  } catch {
    // A malformed escape: the link was cut off. The raw text still shows that it names a place.
    return text;
  }
}

export function getParameter(link: string, name: string): string | undefined {
  const value = new RegExp(`[?&#/:]${name}=([^&#]+)`, 'i').exec(link)?.[1];
  return value === undefined ? undefined : decodeComponent(value);
}
