import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { TabRoutes } from '~/views/navigation/routes';

export type MapRequest = NonNullable<TabRoutes['Map']>;

export const useMapParams = () =>
  useRoute<RouteProp<TabRoutes, 'Map'>>().params;

/** Calls `onRequest` once for each navigation to Map with parameters. A tab press reuses the object, so it is none. */
export const useMapRequest = (onRequest: (request: MapRequest) => void) => {
  const params = useMapParams();
  const handleRequest = useEffectEvent(onRequest);

  useEffect(() => {
    if (params) handleRequest(params);
  }, [params]);
};
