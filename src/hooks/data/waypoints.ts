import { StackActions } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PositionReading } from '~/lib/location/reading';
import type { Target } from '~/lib/settings/target';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { createDraftFromReading } from '~/lib/waypoints/draft';
import { normalizeWaypointName } from '~/lib/waypoints/name';
import { normalizeWaypointNote } from '~/lib/waypoints/note';
import * as repository from '~/lib/waypoints/repository';
import type { Waypoint, WaypointDraft } from '~/lib/waypoints/types';
import type { SqlDatabase } from '~/services/storage';
import {
  destinationsDeleted,
  targetChanged,
  waypointUpdated,
} from '~/store/target';

import { useAppNavigation } from '../useAppNavigation';
import { useTimeFormatter } from '../useFormatters';
import { useMarkToasts } from '../useMarkToasts';
import { useReadPosition } from '../usePositionReading';
import { useRuntime } from '../useRuntime';
import { useStorageErrorToast } from '../useStorageErrorToast';
import { useToast } from '../useToast';

export const WAYPOINTS_QUERY_KEY = ['waypoints'];

const createWaypointsQuery = (database: SqlDatabase) => ({
  queryKey: WAYPOINTS_QUERY_KEY,
  queryFn: () => repository.listWaypoints(database),
  staleTime: Infinity,
  // Comparing 10,000 rows with the previous result costs more than it saves.
  structuralSharing: false,
});

/** Every waypoint, newest first. */
export const useWaypoints = () =>
  useQuery(createWaypointsQuery(useRuntime().database));

/** The data is null for a waypoint that does not exist. */
export const useWaypoint = (waypointId: string) =>
  useQuery({
    ...createWaypointsQuery(useRuntime().database),
    select: waypoints => waypoints.find(({ id }) => id === waypointId) ?? null,
  });

const useRefreshWaypoints = () => {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: WAYPOINTS_QUERY_KEY });
};

const useCreateWaypoint = () => {
  const { t } = useTranslation();
  const { clock, system } = useRuntime().services;
  const { formatLocalTime } = useTimeFormatter();

  return (draft: WaypointDraft): Waypoint => {
    const nowMs = clock.getTimeMs();
    const time = `${formatLocalTime(nowMs, 'dayMonth')} ${formatLocalTime(nowMs, 'time')}`;
    return {
      id: system.createUuid(),
      name:
        normalizeWaypointName(draft.name ?? '') ||
        t('Place {{time}}', { time }),
      lat: draft.lat,
      lon: draft.lon,
      altM: draft.altM ?? null,
      note: normalizeWaypointNote(draft.note ?? ''),
      accuracyM: draft.accuracyM ?? null,
      createdAt: new Date(nowMs).toISOString(),
    };
  };
};

/** Tells the user the outcome, and offers Rename. */
export const useSaveWaypoint = () => {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const navigation = useAppNavigation();
  const createWaypoint = useCreateWaypoint();
  const refreshWaypoints = useRefreshWaypoints();
  const showToast = useToast();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: ['saveWaypoint'],
    async mutationFn(draft: WaypointDraft) {
      const waypoint = createWaypoint(draft);
      await repository.insertWaypoints(database, [waypoint]);
      return waypoint;
    },
    onSuccess({ id, name }) {
      // `navigate` would reuse an open editor and discard its text.
      const openEditor = StackActions.push('WaypointEditor', {
        waypointId: id,
        isRenaming: true,
      });
      showToast({
        message: t('Saved “{{name}}”', { name }),
        action: {
          label: t('Rename'),
          onPress: () => navigation.dispatch(openEditor),
        },
      });
      return refreshWaypoints();
    },
    onError: error =>
      showStorageError(t('The place could not be saved.'), error),
  });
};

export const useUpdateWaypoint = () => {
  const { t } = useTranslation();
  const { database, store } = useRuntime();
  const refreshWaypoints = useRefreshWaypoints();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: ['updateWaypoint'],
    mutationFn: (waypoint: Waypoint) =>
      repository.updateWaypoint(database, waypoint),
    onSuccess(_result, waypoint) {
      store.dispatch(waypointUpdated(waypoint));
      return refreshWaypoints();
    },
    onError: error =>
      showStorageError(t('The place could not be saved.'), error),
  });
};

interface Deletion {
  waypoints: readonly Waypoint[];
  /** The target, if it was one of `waypoints`. */
  target: Target | null;
}

const useRestoreWaypoints = () => {
  const { t } = useTranslation();
  const { database, store } = useRuntime();
  const refreshWaypoints = useRefreshWaypoints();
  const showToast = useToast();

  const { mutate: restoreWaypoints } = useMutation({
    mutationKey: ['restoreWaypoints'],
    mutationFn: ({ waypoints }: Deletion) =>
      repository.insertWaypoints(database, waypoints),
    onSuccess(_result, { target }) {
      // A target that was set after the deletion stays.
      if (target && !store.getState().target) {
        store.dispatch(targetChanged(target));
      }
      return refreshWaypoints();
    },
    onError(error, deletion): void {
      const count = deletion.waypoints.length;
      showToast({
        message: `${t('{{count}} places could not be restored.', { count })} ${describeStorageError(error, t)}`,
        action: {
          label: t('Try again'),
          onPress: () => restoreWaypoints(deletion),
        },
      });
    },
  });
  return restoreWaypoints;
};

/** Stops guiding to a deleted waypoint, and offers Undo. */
export const useDeleteWaypoints = () => {
  const { t } = useTranslation();
  const { database, store } = useRuntime();
  const refreshWaypoints = useRefreshWaypoints();
  const restoreWaypoints = useRestoreWaypoints();
  const showToast = useToast();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: ['deleteWaypoints'],
    async mutationFn(waypoints: readonly Waypoint[]) {
      const ids = waypoints.map(({ id }) => id);
      await repository.deleteWaypoints(database, ids);
      return ids;
    },
    onSuccess(ids, waypoints) {
      const previousTarget = store.getState().target;
      store.dispatch(destinationsDeleted({ ids }));
      const target = store.getState().target ? null : previousTarget;
      showToast({
        message:
          ids.length === 1
            ? t('Deleted “{{name}}”', { name: waypoints[0]?.name })
            : t('Deleted {{count}} places', { count: ids.length }),
        action: {
          label: t('Undo'),
          onPress: () => restoreWaypoints({ waypoints, target }),
        },
      });
      void refreshWaypoints();
    },
    onError: (error, { length: count }) =>
      showStorageError(
        t('{{count}} places could not be deleted.', { count }),
        error,
      ),
  });
};

/** Returns `saveMark`, which saves the user's position as the next numbered mark. It needs a fix, and accepts any without asking. */
export const useSaveMark = () => {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const readPosition = useReadPosition();
  const createWaypoint = useCreateWaypoint();
  const refreshWaypoints = useRefreshWaypoints();
  const { mutate: deleteWaypoints } = useDeleteWaypoints();
  const toasts = useMarkToasts();

  const { mutate } = useMutation({
    mutationKey: ['saveMark'],
    // Concurrent marks would get the same number.
    scope: { id: 'saveMark' },
    async mutationFn({ mark }: { mark: Waypoint; reading: PositionReading }) {
      const name = await repository.getNextNumberedName(database, mark.name);
      const numberedMark = { ...mark, name };
      await repository.insertWaypoints(database, [numberedMark]);
      return numberedMark;
    },
    onSuccess(mark, { reading }) {
      toasts.showSaved(mark, reading, () => deleteWaypoints([mark]));
      void refreshWaypoints();
    },
    onError: (error, { mark }) => toasts.showFailure(mark, error),
  });

  return () => {
    const reading = readPosition();
    if (reading === null) return;

    const draft = { ...createDraftFromReading(reading, t), name: t('Mark') };
    mutate({ mark: createWaypoint(draft), reading });
  };
};
