import { act, renderAsync } from '@testing-library/react-native';
import { useImperativeHandle, type Ref } from 'react';
import { Platform } from 'react-native';
import type { CameraViewProps } from 'react-native-vision-camera';

import { cameraService } from '~/device/camera';
import type { CameraState } from '~/services/camera';

const IS_IOS = Platform.OS === 'ios';

const DEVICE = {
  zoomLensSwitchFactors: [] as number[],
  physicalDevices: [] as { type: string; focalLength?: number }[],
  hasTorch: true,
  supportsExposureBias: true,
  maxExposureBias: 12,
};

const mockController = {
  maxZoom: 16,
  setZoom: jest.fn(),
  setExposureBias: jest.fn(),
  setTorchMode: jest.fn(),
};

const mockPhotoOutput = {
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/a.jpg' })),
};

const mockPackage = {
  VisionCamera: {
    cameraPermissionStatus: 'authorized',
    createDeviceFactory: jest.fn(async () => ({})),
  },
  CommonResolutions: { UHD_4_3: { width: 3024, height: 4032 } },
  getCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(() => mockPhotoOutput),
  Camera: jest.fn(function MockCamera({ ref }: CameraViewProps) {
    useImperativeHandle(ref as Ref<unknown>, () => ({
      controller: mockController,
    }));
    return null;
  }),
};

// The factory runs on first use. If the adapter loaded the package on import, `mockPackage` would not exist yet.
jest.mock('react-native-vision-camera', () => mockPackage);

beforeEach(() => jest.clearAllMocks());

async function mountPreview(device: Partial<typeof DEVICE> | null = {}) {
  mockPackage.getCameraDevice.mockReturnValue(
    device ? { ...DEVICE, ...device } : undefined,
  );
  const states: CameraState[] = [];
  const onRotationChange = jest.fn();
  await renderAsync(
    <cameraService.Preview
      onStateChange={state => states.push(state)}
      onRotationChange={onRotationChange}
    />,
  );
  await act(async () => undefined);
  const [viewProps] = mockPackage.Camera.mock.lastCall ?? [];
  return { states, onRotationChange, viewProps };
}

async function startCamera(device: Partial<typeof DEVICE> = {}) {
  const { states, viewProps } = await mountPreview(device);
  viewProps?.onStarted?.();
  const [state] = states;
  if (state?.status !== 'running')
    throw new Error(`status is ${state?.status}`);
  return state.camera;
}

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
])('reports the permission %s as %s', async (status, expected) => {
  mockPackage.VisionCamera.cameraPermissionStatus = status;

  expect(await cameraService.getPermission()).toBe(expected);
});

it('reports a device without a rear camera', async () => {
  expect((await mountPreview(null)).states).toEqual([{ status: 'missing' }]);
});

it('reports a camera provider that fails', async () => {
  mockPackage.VisionCamera.createDeviceFactory.mockRejectedValueOnce(
    new Error('CameraX failed'),
  );

  expect((await mountPreview()).states).toEqual([{ status: 'failed' }]);
});

it('reports a session error', async () => {
  const { states, viewProps } = await mountPreview();

  viewProps?.onError?.(new Error('fatal'));

  expect(states).toEqual([{ status: 'failed' }]);
});

it('resumes after an interruption on iOS, and waits for the restart on Android', async () => {
  const { states, viewProps } = await mountPreview();

  viewProps?.onInterruptionStarted?.('unknown');
  viewProps?.onInterruptionEnded?.();

  expect(states.at(-1)?.status).toBe(IS_IOS ? 'running' : 'interrupted');
});

it('asks for a 4:3 JPEG', async () => {
  await mountPreview();

  expect(mockPackage.usePhotoOutput).toHaveBeenCalledWith(
    expect.objectContaining({
      containerFormat: 'jpeg',
      targetResolution: { width: 3024, height: 4032 },
    }),
  );
});

it('asks iOS for sRGB, which the saved photo is read as', async () => {
  const { viewProps } = await mountPreview();

  expect(
    viewProps?.constraints?.filter(
      constraint => 'videoDynamicRange' in constraint,
    ),
  ).toMatchObject(
    IS_IOS ? [{ videoDynamicRange: { colorSpace: 'srgb' } }] : [],
  );
});

it("reports the main lens's focal length on iOS, where it is a 35 mm equivalent", async () => {
  const camera = await startCamera({
    physicalDevices: [
      { type: 'ultra-wide-angle', focalLength: 13 },
      { type: 'wide-angle', focalLength: 24 },
    ],
  });

  expect(camera.focalLengthMm).toBe(IS_IOS ? 24 : null);
});

it('reports no focal length where iOS gives 0', async () => {
  const camera = await startCamera({
    physicalDevices: [{ type: 'wide-angle', focalLength: 0 }],
  });

  expect(camera.focalLengthMm).toBeNull();
});

it('orients photos by the device, not by the interface', async () => {
  expect((await mountPreview()).viewProps?.orientationSource).toBe('device');
});

it('turns views anticlockwise when the phone is turned clockwise', async () => {
  const { onRotationChange, viewProps } = await mountPreview();

  viewProps?.onUIRotationChanged?.(IS_IOS ? -90 : 90);

  expect(onRotationChange).toHaveBeenCalledWith(-90);
});

it.each([
  { types: ['ultra-wide-angle', 'wide-angle'], factors: [2], baseZoom: 2 },
  { types: ['wide-angle', 'telephoto'], factors: [3], baseZoom: 1 },
  { types: ['ultra-wide-angle', 'wide-angle'], factors: [], baseZoom: 1 },
])(
  'has 1x at $baseZoom with the lenses $types and the switch factors $factors',
  async ({ types, factors, baseZoom }) => {
    const camera = await startCamera({
      physicalDevices: types.map(type => ({ type })),
      zoomLensSwitchFactors: factors,
    });

    expect(camera.zoomRange).toEqual({ baseZoom, maxZoom: 16 });
  },
);

it('raises the exposure by 2 EV on iOS and to the highest index on Android', async () => {
  await (await startCamera()).setExposureRaised(true);

  expect(mockController.setExposureBias).toHaveBeenCalledWith(IS_IOS ? 2 : 12);
});

it('resets the exposure with 0', async () => {
  await (await startCamera()).setExposureRaised(false);

  expect(mockController.setExposureBias).toHaveBeenCalledWith(0);
});

it('leaves alone the exposure of a camera that cannot change it', async () => {
  const camera = await startCamera({ supportsExposureBias: false });

  await camera.setExposureRaised(true);

  expect(mockController.setExposureBias).not.toHaveBeenCalled();
});

it('switches the torch on', async () => {
  await (await startCamera()).setFlashlight(true);

  expect(mockController.setTorchMode).toHaveBeenCalledWith('on');
});

it('leaves alone a missing torch, which Android refuses to switch off', async () => {
  await (await startCamera({ hasTorch: false })).setFlashlight(false);

  expect(mockController.setTorchMode).not.toHaveBeenCalled();
});

it('captures without the flash and reports the exposure', async () => {
  const onExposure = jest.fn();

  await (await startCamera()).capturePhoto(onExposure);

  expect(mockPhotoOutput.capturePhotoToFile).toHaveBeenCalledWith(
    { flashMode: 'off' },
    { onWillCapturePhoto: onExposure },
  );
});

it('returns the capture as a file URI', async () => {
  const camera = await startCamera();

  expect(await camera.capturePhoto(jest.fn())).toBe('file:///tmp/a.jpg');
});
