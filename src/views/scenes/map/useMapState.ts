import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useToast } from '~/hooks/useToast';
import type { Position } from '~/lib/geo/types';
import {
  createMapState,
  getCrossPoint,
  reduceMapState,
  type MapPoint,
} from '~/lib/map/mapState';
import { MAX_MAP_LAT, ZOOM_LEVELS } from '~/lib/map/viewport';
import type { TabRoutes } from '~/views/navigation/routes';
import { useServices } from '~/services/context';
import type { Viewport } from '~/services/geocoder';
import { useAppStore } from '~/store/hooks';
import { selectFix } from '~/store/selectors';

import { useHasFix } from './useHasFix';

const VIEWPORT_DEBOUNCE_MS = 150;

/** A `zoom` of null keeps the present one. */
export type SelectPoint = (point: MapPoint, zoom: number | null) => void;

/** Where the map is. A fix moves it only from the initial world view. */
export const useMapState = () => {
  const { t } = useTranslation();
  const { map } = useServices();
  const store = useAppStore();
  const showToast = useToast();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Map'>>();
  const requestedCenter =
    useRoute<RouteProp<TabRoutes, 'Map'>>().params?.center;
  const hasFix = useHasFix();

  const [state, dispatch] = useReducer(
    reduceMapState,
    requestedCenter ?? selectFix(store.getState()),
    createMapState,
  );
  const [settledViewport] = useDebounce(state.viewport, VIEWPORT_DEBOUNCE_MS);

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

  const centerOnPosition = useCallback(
    ({ lat, lon }: Position) => selectPoint({ lat, lon }, ZOOM_LEVELS.street),
    [selectPoint],
  );

  const centerOnUser = useCallback(() => {
    const fix = selectFix(store.getState());
    if (fix) centerOnPosition(fix);
  }, [store, centerOnPosition]);

  useEffect(() => {
    const position = selectFix(store.getState());
    if (position) dispatch({ type: 'locationAcquired', position });
  }, [hasFix, store]);

  useEffect(() => {
    if (!requestedCenter) return;
    centerOnPosition(requestedCenter);
    // Clearing it makes a second request for the same position a change.
    navigation.setParams({ center: undefined });
  }, [requestedCenter, centerOnPosition, navigation]);

  return {
    camera: state.camera,
    crossPoint: getCrossPoint(state),
    hasSelection: state.selection !== null,
    /** The viewport without the changes in the course of a pan. */
    settledViewport,
    setViewport,
    selectPoint,
    centerOnUser,
  };
};
