import { useCallback, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useReadPosition } from '~/hooks/usePositionReading';
import { useToast } from '~/hooks/useToast';
import {
  createMapState,
  getCrossPoint,
  reduceMapState,
  type MapPoint,
} from '~/lib/map/mapState';
import {
  isSimilarViewport,
  MAX_MAP_LAT,
  ZOOM_LEVELS,
} from '~/lib/map/viewport';
import { useServices } from '~/services/context';
import type { Viewport } from '~/services/geocoder';
import { useAppSelector, useAppStore } from '~/store/hooks';
import { selectFix, selectLocationStatus } from '~/store/selectors';
import { watchSelector } from '~/store/watchSelector';

import { useMapParams, useMapRequest, type MapRequest } from './useMapRequest';

const VIEWPORT_DEBOUNCE_MS = 150;
const MIN_SETTLED_CHANGE_FRACTION = 0.05;

/** A `zoom` of null keeps the present one. */
export type SelectPoint = (point: MapPoint, zoom: number | null) => void;

function getRequestedPoint(request: MapRequest | undefined): MapPoint | null {
  if (request === undefined || !('center' in request)) return null;

  const { center, name, waypointId } = request;
  return { lat: center.lat, lon: center.lon, name, waypointId };
}

/** Where the map is. It follows the user until they move it or choose a point. */
export const useMapState = () => {
  const { t } = useTranslation();
  const { map } = useServices();
  const store = useAppStore();
  const showToast = useToast();
  const readPosition = useReadPosition();
  const isActive = useIsSceneActive();
  const hasFix = useAppSelector(selectLocationStatus) === 'available';

  const [state, dispatch] = useReducer(reduceMapState, useMapParams(), params =>
    createMapState(getRequestedPoint(params), readPosition()),
  );
  const [settledViewport] = useDebounce(state.viewport, VIEWPORT_DEBOUNCE_MS, {
    equalityFn: (previous, next) =>
      isSimilarViewport(previous, next, MIN_SETTLED_CHANGE_FRACTION),
  });

  const setViewport = useCallback(
    (viewport: Viewport) => dispatch({ type: 'viewportChanged', viewport }),
    [],
  );

  const selectPoint = useCallback<SelectPoint>(
    (point, zoom) => {
      dispatch({ type: 'pointSelected', point, zoom });
      if (Math.abs(point.lat) > MAX_MAP_LAT && map.getProvider() !== 'none') {
        showToast({
          message: t('The map ends at 85° latitude, short of this point.'),
        });
      }
    },
    [map, showToast, t],
  );

  const startFollowing = useCallback(() => {
    const position = readPosition();
    if (position) dispatch({ type: 'followingStarted', position });
  }, [readPosition]);

  const stopFollowing = useCallback(
    () => dispatch({ type: 'followingStopped' }),
    [],
  );

  useEffect(() => {
    if (!isActive || !state.isFollowing) return;
    return watchSelector(store, selectFix, position => {
      if (position) dispatch({ type: 'userMoved', position });
    });
  }, [store, isActive, state.isFollowing]);

  useMapRequest(request => {
    const point = getRequestedPoint(request);
    if (point) selectPoint(point, ZOOM_LEVELS.street);
  });

  return {
    camera: state.camera,
    crossPoint: getCrossPoint(state),
    hasSelection: state.selection !== null,
    /** The map is following a position that it has, so the card describes the user. */
    isOnUser: state.isFollowing && hasFix,
    viewport: state.viewport,
    /** The viewport without the changes in the course of a pan, or the small ones of following. */
    settledViewport,
    setViewport,
    selectPoint,
    startFollowing,
    stopFollowing,
  };
};
