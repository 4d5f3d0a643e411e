import type { MapService } from '~/services/map';

import { getMapProvider } from './mapProvider';

export const mapService: MapService = {
  getProvider: getMapProvider,

  loadMapView: () =>
    (require('./mapView') as typeof import('./mapView')).NativeMapView,
};
