import type { LocationService } from '~/services/location';
import type {
  RecordingService,
  RecordingSubscriber,
} from '~/services/recording';
import type { Unsubscribe } from '~/services/types';
import type { Simulator } from '~dev/simulator/state';

export interface SimulatedRecording extends RecordingService {
  isRegistered(): boolean;
}

/** Like the system's, the registration outlives the app's process. */
export function createSimulatedRecording(
  simulator: Simulator,
  location: LocationService,
): SimulatedRecording {
  let subscriber: RecordingSubscriber | null = null;
  let stopFixes: Unsubscribe | null = null;

  return {
    isRegistered: () => stopFixes !== null,

    async startUpdates() {
      const { isForeground, locationPermission } = simulator.getState();
      if (!isForeground || locationPermission !== 'granted') {
        throw new Error(
          `cannot start with isForeground ${isForeground} and locationPermission ${locationPermission}`,
        );
      }
      stopFixes ??= location.watchFixes({
        onFix: fix => void subscriber?.onFixes([fix]),
        onError: error => subscriber?.onError(error),
      });
    },

    async stopUpdates() {
      stopFixes?.();
      stopFixes = null;
    },

    watchFixes(newSubscriber) {
      subscriber = newSubscriber;
      return () => {
        subscriber = null;
      };
    },
  };
}
