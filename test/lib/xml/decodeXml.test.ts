import { decodeXml } from '~/lib/xml/decodeXml';

it('keeps multi-byte characters whole in a document of several chunks', async () => {
  const text = `<a>${'🚗'.repeat(1000)}é</a>`.repeat(400);

  expect(await decodeXml(Buffer.from(text))).toBe(text);
});

it('drops a byte-order mark', async () => {
  expect(await decodeXml(Buffer.from('\uFEFF<a/>'))).toBe('<a/>');
});
