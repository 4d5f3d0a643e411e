import type { MapService } from '~/services/map';

export function createSimulatedMap(_dependencies: object): MapService {
  return {};
}
