import { useEffect, useEffectEvent, useState } from 'react';

import { useTrack } from '~/hooks/data/tracks';
import { fitCamera, type MapSize } from '~/lib/map/viewport';

import type { SelectPoint } from './useMapState';
import { useMapRequest } from './useMapRequest';

/** The rest of the map is under the search bar and the buttons. */
const FITTED_SIZE_FRACTIONS = { width: 0.7, height: 0.6 };

/** The track that "Show on map" asked for. Each request fits it in view, once it has loaded. */
export const useShownTrack = (mapSize: MapSize, selectPoint: SelectPoint) => {
  const [request, setRequest] = useState<{ trackId: string } | null>(null);
  const track = useTrack(request?.trackId).data ?? null;
  useMapRequest(params => {
    if ('trackId' in params) setRequest(params);
  });

  const fitTrack = useEffectEvent(() => {
    if (track === null) return;
    const { center, zoom } = fitCamera(track.outline, {
      width: mapSize.width * FITTED_SIZE_FRACTIONS.width,
      height: mapSize.height * FITTED_SIZE_FRACTIONS.height,
    });
    selectPoint(center, zoom);
  });
  useEffect(() => fitTrack(), [request, track?.id]);

  return { track, hideTrack: () => setRequest(null) };
};
