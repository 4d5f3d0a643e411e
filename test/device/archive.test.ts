import { DeviceEventEmitter, NativeModules } from 'react-native';

import { archiveService } from '~/device/archive';
import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';

// Only the native module is replaced, so the library's JavaScript runs.
const nativeModule = {
  zipFiles: jest.fn(),
  cancel: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

const pendingZips: { resolve: () => void; reject: (error: Error) => void }[] =
  [];

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.zipFiles.mockImplementation(
    () =>
      new Promise<void>((resolve, reject) =>
        pendingZips.push({ resolve, reject }),
      ),
  );
});

afterEach(async () => {
  while (pendingZips.length > 0) await finishNativeZip();
});

async function finishNativeZip() {
  pendingZips.shift()?.resolve();
  await yieldToEventLoop();
}

async function startZip() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const onSettled = jest.fn();
  archiveService
    .createZip({
      directoryUri: 'file:///My%20Caches/staging',
      archiveUri: 'file:///My%20Caches/%E6%9D%B1%E4%BA%AC.zip',
      signal: controller.signal,
      onProgress,
    })
    .then(onSettled, onSettled);
  await yieldToEventLoop();
  return { controller, onProgress, onSettled };
}

const emitProgress = (progress: number) =>
  DeviceEventEmitter.emit('zipArchiveProgressEvent', {
    progress,
    filePath: '',
  });

it('passes one directory in a list, decoded paths and no compression', async () => {
  await startZip();

  expect(nativeModule.zipFiles).toHaveBeenCalledWith(
    ['/My Caches/staging'],
    '/My Caches/東京.zip',
    0,
  );
});

it('reports progress until the archive is written', async () => {
  const { onProgress } = await startZip();

  emitProgress(0.5);
  await finishNativeZip();
  emitProgress(1);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it('cancels the native operation on abort', async () => {
  const { controller } = await startZip();

  controller.abort();

  expect(nativeModule.cancel).toHaveBeenCalledTimes(1);
});

it('stays pending after an abort while the native thread writes', async () => {
  const { controller, onSettled } = await startZip();

  controller.abort();
  await yieldToEventLoop();

  expect(onSettled).not.toHaveBeenCalled();
});

it('does not cancel a later operation when a finished one is aborted', async () => {
  const { controller } = await startZip();
  await finishNativeZip();

  controller.abort();

  expect(nativeModule.cancel).not.toHaveBeenCalled();
});

it('starts no operation while another runs, which would reset its cancellation', async () => {
  await startZip();

  await startZip();

  expect(nativeModule.zipFiles).toHaveBeenCalledTimes(1);
});

it('skips an operation that was aborted in the queue', async () => {
  await startZip();
  const { controller } = await startZip();

  controller.abort();
  await finishNativeZip();

  expect(nativeModule.zipFiles).toHaveBeenCalledTimes(1);
});

it('rejects with the native error', async () => {
  const { onSettled } = await startZip();

  pendingZips.shift()?.reject(new Error('unable to zip'));
  await yieldToEventLoop();

  expect(onSettled).toHaveBeenCalledWith(new Error('unable to zip'));
});
