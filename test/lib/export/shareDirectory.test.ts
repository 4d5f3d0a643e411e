import { stagePhoto } from '~/lib/export/stagePhoto';
import { deletePhoto } from '~/lib/photos/deletePhoto';
import { setUpExport } from '~test/support/export';
import { buildPhoto } from '~test/support/photos';

const FIRST = buildPhoto('1');
const OTHER = buildPhoto('11');

describe('deleting a photo', () => {
  it('deletes its shared copy and the export that contains it', async () => {
    const services = await setUpExport([FIRST, OTHER]);
    await stagePhoto(services, FIRST);
    await services.runExport();

    await deletePhoto(services, FIRST.fileName);

    expect(await services.files.listNames('temporary')).toEqual([]);
  });

  it('keeps the shared copy of another photo', async () => {
    const services = await setUpExport([FIRST, OTHER]);
    const path = await stagePhoto(services, OTHER);

    await deletePhoto(services, FIRST.fileName);

    expect(services.listSharedPaths()).toEqual([path]);
  });

  it('keeps an export that does not contain it', async () => {
    const services = await setUpExport([OTHER]);
    const { path } = await services.runExport();

    await deletePhoto(services, FIRST.fileName);

    expect(services.listSharedPaths()).toEqual([path]);
  });
});
