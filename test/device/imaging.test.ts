import { createWorkletRuntime } from 'react-native-worklets';

import {
  renderPhoto,
  summarizePhoto,
  type RenderRequest,
} from '~/lib/photos/renderer';
import type { ImagingService, SkiaModule } from '~/services/imaging';
import { loadSkia, nodeImaging } from '~test/support/imaging';
import { createJpeg } from '~test/support/jpeg';
import {
  copyToRuntime as mockCopyToRuntime,
  markAsHostObject,
} from '~test/support/worklets';

const mockReadFont = jest.fn<Promise<Uint8Array>, []>();
const mockLoadSkia = jest.fn<SkiaModule, []>();

jest.mock('@shopify/react-native-skia', () => mockLoadSkia());

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: async (
    _runtime: unknown,
    worklet: (...parameters: unknown[]) => unknown,
    ...parameters: unknown[]
  ) => mockCopyToRuntime(worklet)(...mockCopyToRuntime(parameters)),
}));

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({}) }) },
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ bytes: mockReadFont })),
}));

let request: RenderRequest;
let imagingService: ImagingService;

beforeAll(async () => {
  const { Skia, fontProvider, ...enums } = await loadSkia();
  markAsHostObject(Skia);
  markAsHostObject(fontProvider);
  jest.spyOn(Skia.TypefaceFontProvider, 'Make').mockReturnValue(fontProvider);
  // The package also exports components, which cannot be copied.
  const skiaPackage = { ...enums, Skia, Canvas: () => null };
  mockLoadSkia.mockReturnValue(skiaPackage);
  mockReadFont.mockResolvedValue((await nodeImaging.loadStampFonts()).body);

  request = {
    captureBytes: await createJpeg({ width: 120, height: 160, color: '#222' }),
    cropFactor: 2,
    nightMode: true,
    stamp: {
      lines: [{ kind: 'project', text: 'Pier #1', isTitle: true }],
      headingDeg: 214,
    },
  };
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.isolateModules(() => {
    ({ imagingService } = require('~/device/imaging'));
  });
});

it('loads neither Skia nor a runtime on import', () => {
  expect(mockLoadSkia).not.toHaveBeenCalled();
  expect(createWorkletRuntime).not.toHaveBeenCalled();
});

it('stamps with the compiled worklet as the simulated service does', async () => {
  expect(await imagingService.runOperation(renderPhoto, request)).toEqual(
    await nodeImaging.runOperation(renderPhoto, request),
  );
});

it('summarizes a photo with the compiled worklet', async () => {
  expect(
    await imagingService.runOperation(summarizePhoto, request.captureBytes),
  ).toMatchObject({ width: 120, height: 160 });
});

it('would reject a worklet that captures a plain function', async () => {
  const getOne = () => 1;
  const operation = () => {
    'worklet';
    return getOne();
  };

  await expect(imagingService.runOperation(operation, null)).rejects.toThrow(
    'getOne is not a worklet',
  );
});

it('starts one runtime for all operations', async () => {
  await imagingService.runOperation(summarizePhoto, request.captureBytes);
  await imagingService.runOperation(summarizePhoto, request.captureBytes);

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});

it('loads the fonts again after a failed attempt', async () => {
  mockReadFont.mockRejectedValueOnce(new Error('EIO'));
  const summarizeCapture = () =>
    imagingService.runOperation(summarizePhoto, request.captureBytes);
  await expect(summarizeCapture()).rejects.toThrow('EIO');

  expect(await summarizeCapture()).toMatchObject({ width: 120 });
});
