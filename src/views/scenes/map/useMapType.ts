import { useSetting } from '~/hooks/useSettings';
import type { MapType } from '~/lib/settings/schema';
import { useServices } from '~/services/context';

/** The stored map type, or 'standard' where the provider does not have it. */
export const useMapType = (): { mapType: MapType; hasTerrain: boolean } => {
  const storedType = useSetting('mapType');
  const hasTerrain = useServices().map.getProvider() === 'google';

  return {
    mapType: storedType === 'terrain' && !hasTerrain ? 'standard' : storedType,
    hasTerrain,
  };
};
