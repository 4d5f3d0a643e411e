import { stagePhoto } from '~/lib/export/stagePhoto';
import { DiskFullError } from '~/lib/storage/diskFull';
import { createSimulatedFiles } from '~dev/services/files';
import { createSimulator } from '~dev/simulator/state';
import { buildPhoto } from '~test/support/photos';

const CAPTURE_TIME_MS = Date.parse('2027-06-12T13:32:08Z');
const SHARE_TIME_MS = Date.parse('2027-06-20T09:00:00Z');
const WITHOUT_LOCAL_TIME = buildPhoto('a', { isLocalTimeStamped: false });

async function setUpShare() {
  const simulator = createSimulator();
  const files = createSimulatedFiles(simulator);
  jest.setSystemTime(CAPTURE_TIME_MS);
  await files.writeFile('photos/a.jpg', 'JPEG a');
  jest.setSystemTime(SHARE_TIME_MS);

  const clock = { getTimeMs: Date.now, getUtcOffsetMinutes: () => 60 };
  return { simulator, files, clock, system: { createUuid: () => 'uuid' } };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stages the original when the disk has no space for a copy', async () => {
  const services = await setUpShare();
  services.simulator.setState({ isDiskFull: true });

  expect(await stagePhoto(services, buildPhoto('a'))).toBe('photos/a.jpg');
  expect(services.files.listPaths()).toEqual(['photos/a.jpg']);
});

describe('a photo whose local time was switched off', () => {
  it('is staged unchanged', async () => {
    const services = await setUpShare();

    const path = await stagePhoto(services, WITHOUT_LOCAL_TIME);

    expect(await services.files.readText(path)).toBe('JPEG a');
  });

  it('is staged without its modification time', async () => {
    const services = await setUpShare();

    const path = await stagePhoto(services, WITHOUT_LOCAL_TIME);

    expect(await services.files.getInfo(path)).toMatchObject({
      modifiedAtMs: SHARE_TIME_MS,
    });
  });

  it('is refused when the disk has no space for a copy', async () => {
    const services = await setUpShare();
    services.simulator.setState({ isDiskFull: true });

    await expect(stagePhoto(services, WITHOUT_LOCAL_TIME)).rejects.toThrow(
      DiskFullError,
    );
  });
});
