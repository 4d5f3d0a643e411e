import { createSimulatedFiles } from '~dev/services/files';
import { createSimulator } from '~dev/simulator/state';

async function createFilesWithExport() {
  const files = createSimulatedFiles(createSimulator());
  await files.writeFile('temporary/export/photos.csv', 'Tromsø');
  await files.writeFile('temporary/export/a.jpg', Uint8Array.of(255, 216));
  return files;
}

it('gives a data URI that an image view can show', async () => {
  const files = await createFilesWithExport();

  expect(files.getUri('temporary/export/a.jpg')).toMatch(
    /^data:image\/jpeg;.*base64,\/9g=$/,
  );
});

it('reads a file back through its URI', async () => {
  const files = await createFilesWithExport();

  expect(files.readUri(files.getUri('temporary/export/a.jpg'))).toEqual({
    name: 'a.jpg',
    bytes: Uint8Array.of(255, 216),
  });
});

it('lists only the direct children of a directory', async () => {
  const files = await createFilesWithExport();

  expect(await files.listNames('temporary')).toEqual(['export']);
});
