import { CREATE_WEATHER_CACHE } from './001-weatherCache';
import { CREATE_GEOCODER_CACHE } from './002-geocoderCache';
import { CREATE_PHOTOS } from './003-photos';
import { CREATE_WAYPOINTS } from './004-waypoints';
import { ADD_PHOTO_PROJECTS } from './005-photoProjects';
import { ADD_PHOTO_READINGS } from './006-photoReadings';
import { ADD_WAYPOINT_DETAILS } from './007-waypointDetails';
import { CREATE_TRACKS } from './008-tracks';
import { CREATE_RECORDING } from './009-recording';
import { ADD_WEATHER_DETAILS } from './010-weatherDetails';

/** Format version N is the first N entries. A released entry never changes; append a new one. */
export const MIGRATIONS = [
  CREATE_WEATHER_CACHE,
  CREATE_GEOCODER_CACHE,
  CREATE_PHOTOS,
  CREATE_WAYPOINTS,
  ADD_PHOTO_PROJECTS,
  ADD_PHOTO_READINGS,
  ADD_WAYPOINT_DETAILS,
  CREATE_TRACKS,
  CREATE_RECORDING,
  ADD_WEATHER_DETAILS,
];
