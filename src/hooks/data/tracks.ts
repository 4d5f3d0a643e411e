import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { runTask } from '~/lib/async/task';
import type { Target } from '~/lib/settings/target';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import type { EncodedTrack } from '~/lib/tracks/encodeTrack';
import * as repository from '~/lib/tracks/repository';
import { buildShape } from '~/lib/tracks/shape';
import type { Track } from '~/lib/tracks/types';
import { TRACKS_QUERY_KEY } from '~/runtime/queryKeys';
import type { SqlDatabase } from '~/services/storage';
import {
  destinationsDeleted,
  targetChanged,
  trackRenamed,
} from '~/store/target';

import { useRuntime } from '../useRuntime';
import { useStorageErrorToast } from '../useStorageErrorToast';
import { useToast } from '../useToast';

const createTracksQuery = (database: SqlDatabase) => ({
  queryKey: TRACKS_QUERY_KEY,
  queryFn: () => repository.listTracks(database),
  staleTime: Infinity,
  structuralSharing: false,
});

/** Every track, newest first. */
export const useTracks = () =>
  useQuery(createTracksQuery(useRuntime().database));

/** The data is null for a track that does not exist. */
export const useTrack = (trackId: string | undefined) =>
  useQuery({
    ...createTracksQuery(useRuntime().database),
    enabled: trackId !== undefined,
    select: tracks => tracks.find(({ id }) => id === trackId) ?? null,
  });

/** A track's points never change, so nothing invalidates its shape. There is no data once the track is deleted. */
export const useTrackShape = (trackId: string | undefined) => {
  const { database } = useRuntime();
  const storedId = useTrack(trackId).data?.id;

  return useQuery({
    queryKey: ['trackShape', storedId],
    queryFn:
      storedId === undefined
        ? skipToken
        : async ({ signal }) => {
            const segments = await repository.readTrackSegments(
              database,
              storedId,
            );
            return runTask(buildShape(segments), signal);
          },
    staleTime: Infinity,
    structuralSharing: false,
  });
};

const useRefreshTracks = () => {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: TRACKS_QUERY_KEY });
};

export const useRenameTrack = () => {
  const { t } = useTranslation();
  const { database, store } = useRuntime();
  const refreshTracks = useRefreshTracks();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: ['renameTrack'],
    mutationFn: ({ id, name }: Pick<Track, 'id' | 'name'>) =>
      repository.renameTrack(database, id, name),
    onSuccess(_result, { id, name }) {
      store.dispatch(trackRenamed({ id, name }));
      return refreshTracks();
    },
    onError: error =>
      showStorageError(t('The track could not be renamed.'), error),
  });
};

interface Deletion {
  deleted: EncodedTrack;
  target: Target | null;
}

const useRestoreTrack = () => {
  const { t } = useTranslation();
  const { database, store } = useRuntime();
  const refreshTracks = useRefreshTracks();
  const showToast = useToast();

  const { mutate: restoreTrack } = useMutation({
    mutationKey: ['restoreTrack'],
    mutationFn: ({ deleted }: Deletion) =>
      repository.restoreTrack(database, deleted),
    onSuccess(_result, { target }) {
      // A target that was set after the deletion stays.
      if (target && !store.getState().target) {
        store.dispatch(targetChanged(target));
      }
      return refreshTracks();
    },
    onError(error, deletion): void {
      showToast({
        message: `${t('The track could not be restored.')} ${describeStorageError(error, t)}`,
        action: {
          label: t('Try again'),
          onPress: () => restoreTrack(deletion),
        },
      });
    },
  });
  return restoreTrack;
};

/** Stops following the track, and offers Undo. */
export const useDeleteTrack = () => {
  const { t } = useTranslation();
  const { database, store } = useRuntime();
  const refreshTracks = useRefreshTracks();
  const restoreTrack = useRestoreTrack();
  const showToast = useToast();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: ['deleteTrack'],
    mutationFn: (track: Track) => repository.deleteTrack(database, track),
    onSuccess(deleted, { id, name }) {
      const previousTarget = store.getState().target;
      store.dispatch(destinationsDeleted({ ids: [id] }));
      const target = store.getState().target ? null : previousTarget;
      showToast({
        message: t('Deleted “{{name}}”', { name }),
        action: {
          label: t('Undo'),
          onPress: () => restoreTrack({ deleted, target }),
        },
      });
      void refreshTracks();
    },
    onError: error =>
      showStorageError(t('The track could not be deleted.'), error),
  });
};
