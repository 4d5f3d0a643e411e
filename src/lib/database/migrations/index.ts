import { CREATE_WEATHER_CACHE } from './001-weatherCache';
import { CREATE_GEOCODER_CACHE } from './002-geocoderCache';
import { CREATE_PHOTOS } from './003-photos';
import { CREATE_WAYPOINTS } from './004-waypoints';
import { ADD_PHOTO_PROJECTS } from './005-photoProjects';

/** Format version N is the first N entries. A released entry never changes; append a new one. */
export const MIGRATIONS = [
  CREATE_WEATHER_CACHE,
  CREATE_GEOCODER_CACHE,
  CREATE_PHOTOS,
  CREATE_WAYPOINTS,
  ADD_PHOTO_PROJECTS,
];
