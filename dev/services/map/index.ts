import type { MapService } from '~/services/map';
import type { Simulator } from '~dev/simulator/state';

/** A change of `mapProvider` shows when the Map tab next opens. */
export function createSimulatedMap({
  simulator,
}: {
  simulator: Simulator;
}): MapService {
  return {
    getProvider: () => simulator.getState().mapProvider,

    loadMapView: () =>
      (require('./SimulatedMapView') as typeof import('./SimulatedMapView'))
        .SimulatedMapView,
  };
}
