import { readFileSync } from 'node:fs';

import { createPdfFile } from '~/lib/report/pdfFile';
import { createSimulatedFiles } from '~dev/services/files';
import { createSimulator } from '~dev/simulator/state';
import { readPdf } from '~test/support/readPdf';

const FONT = new Uint8Array(
  readFileSync(
    require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  ),
);

it('writes a PDF with pdfkit’s phone build, although Expo’s TextDecoder lacks ASCII', async () => {
  expect(() => new TextDecoder('ascii')).toThrow('Unknown encoding');
  // A phone has no Buffer, from which the replacement decoder would infer that Expo's is Node's.
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  const files = createSimulatedFiles(createSimulator());

  const { document, close } = await createPdfFile(files, 'temporary/a.pdf', {
    paperSize: 'A4',
    title: 'Mill Lane',
    author: '',
    language: 'en',
    fonts: { title: FONT, body: FONT },
  });
  document.addPage().font('body').text('Brücke');
  await close();
  Object.assign(globalThis, { Buffer });

  const [page] = readPdf(await files.readBytes('temporary/a.pdf'));
  expect(page?.text).toBe('Brücke');
});
