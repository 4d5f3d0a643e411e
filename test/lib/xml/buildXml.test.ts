import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';

import { buildXml } from '~/lib/xml/buildXml';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

it('escapes markup in text and attributes', () => {
  expect(buildXml({ a: { '@_b': '"<&', '#text': '<&>' } })).toBe(
    `${DECLARATION}<a b="&quot;&lt;&amp;">&lt;&amp;&gt;</a>\n`,
  );
});

it('removes the characters that XML cannot hold', () => {
  expect(buildXml({ a: 'A\u0000\u001B\uFFFE\uD83D⛺🚗' })).toBe(
    `${DECLARATION}<a>A⛺🚗</a>\n`,
  );
});

it('keeps the value of an attribute that is "true"', () => {
  expect(buildXml({ a: { '@_b': 'true' } })).toContain('b="true"');
});

it('writes text that an independent parser reads unchanged', () => {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const unit = fc.constantFrom('<', '&', '>', ']]>', '"', "'", '&amp;', '🚗');

  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const document = parser.parseFromString(
        buildXml({ a: text }),
        'text/xml',
      );

      expect(document.documentElement?.textContent).toBe(text);
    }),
  );
});
