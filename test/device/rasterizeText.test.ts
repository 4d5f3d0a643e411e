import { rasterizeText } from '~/lib/report/rasterizeText';
import { TEXT_STYLES } from '~/lib/report/style';
import { nodeImaging } from '~test/support/imaging';
import { copyToRuntime } from '~test/support/worklets';

it('runs as a compiled worklet, and returns an image for each line', async () => {
  const request = {
    text: 'Hairline crack along the north abutment',
    style: TEXT_STYLES.note,
    maxWidth: 120,
  };

  const lines = await nodeImaging.runOperation(
    copyToRuntime(rasterizeText),
    copyToRuntime(request),
  );

  expect(copyToRuntime(lines).map(line => line.height)).toEqual([15.5, 15.5]);
});
