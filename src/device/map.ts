import type { MapService } from '~/services/map';

export const mapService: MapService = {};
