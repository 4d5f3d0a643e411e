import { PermissionStatus } from 'expo';
import * as Location from 'expo-location';

import { locationService } from '~/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);

const GRANTED: Location.LocationPermissionResponse = {
  status: PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
};

beforeEach(() => {
  jest.clearAllMocks();
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe('access', () => {
  it.each([
    [true, { ios: { scope: 'whenInUse', accuracy: 'full' } }],
    [false, { ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
    [true, { android: { accuracy: 'fine' } }],
    [false, { android: { accuracy: 'coarse' } }],
  ] as const)(
    'is granted with isPrecise %s for %j',
    async (isPrecise, details) => {
      nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({
        ...GRANTED,
        ...details,
      });

      expect(await locationService.getAccess()).toEqual({
        permission: 'granted',
        isPrecise,
        isServiceEnabled: true,
      });
    },
  );

  it.each([
    ['undetermined', PermissionStatus.UNDETERMINED, true],
    ['denied', PermissionStatus.DENIED, true],
    ['blocked', PermissionStatus.DENIED, false],
  ])(
    'reports the permission as %s',
    async (permission, status, canAskAgain) => {
      nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({
        ...GRANTED,
        granted: false,
        status,
        canAskAgain,
      });

      expect(await locationService.getAccess()).toMatchObject({ permission });
    },
  );

  it('reports the system switch separately from the permission', async () => {
    nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await locationService.getAccess()).toMatchObject({
      permission: 'granted',
      isServiceEnabled: false,
    });
  });

  it('does not prompt when it is read', async () => {
    await locationService.getAccess();

    expect(
      nativeLocation.requestForegroundPermissionsAsync,
    ).not.toHaveBeenCalled();
  });

  it('prompts for the foreground permission on request', async () => {
    await locationService.requestPermission();

    expect(
      nativeLocation.requestForegroundPermissionsAsync,
    ).toHaveBeenCalledTimes(1);
  });
});
