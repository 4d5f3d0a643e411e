import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPhotoPath } from '~/lib/photos/paths';
import type { PhotoCursor, PhotoFilter } from '~/lib/photos/repository';
import type { Photo } from '~/lib/photos/types';
import { PHOTOS_QUERY_KEY } from '~/runtime/photoQueue';

import { useRuntime } from '../useRuntime';
import { useStorageErrorToast } from '../useStorageErrorToast';
import { useToast } from '../useToast';

const MOVE_MUTATION_NAME = 'movePhotos';

// An invalidation reloads every cached page, so the pages are dropped when their last scene closes.
const PAGE_CACHE_OPTIONS = { staleTime: Infinity, gcTime: 0 };

const useRepository = () => useRuntime().photoQueue.repository;

const useRefreshPhotos = () => {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: PHOTOS_QUERY_KEY });
};

/** The photos of a project, or all of them, newest first. Gallery and the photo view share the loaded pages. */
export const usePhotoPages = (projectName: string | null) => {
  const repository = useRepository();

  const pages = useInfiniteQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'pages', projectName],
    queryFn: ({ pageParam }) =>
      repository.listPhotos({ projectName, cursor: pageParam }),
    initialPageParam: null as PhotoCursor | null,
    getNextPageParam: page => page.nextCursor,
    ...PAGE_CACHE_OPTIONS,
  });

  // Counting reads the whole index, so the first page does not wait for it.
  const { data: dayCounts, refetch: refetchDayCounts } = useQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'dayCounts', projectName],
    queryFn: () => repository.countPhotosByDay({ projectName }),
    enabled: pages.data !== undefined,
    ...PAGE_CACHE_OPTIONS,
  });

  const photos = useMemo(
    () => pages.data?.pages.flatMap(page => page.photos),
    [pages.data],
  );

  return {
    /** undefined until the first page has loaded. */
    photos,
    dayCounts,
    totalCount: dayCounts?.reduce((total, day) => total + day.photoCount, 0),
    error: pages.error,
    canLoadNextPage: pages.hasNextPage && !pages.isFetching && !pages.isError,
    fetchNextPage: pages.fetchNextPage,
    reloadPhotos: () => void Promise.all([pages.refetch(), refetchDayCounts()]),
  };
};

export type PhotoPages = ReturnType<typeof usePhotoPages>;

/** A photo and the id of the next older one in the gallery's order. Each is null if it does not exist. */
export const usePhotoAndNextId = (id: string, projectName: string | null) => {
  const repository = useRepository();

  return useQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'photoAndNextId', id, projectName],
    queryFn: async () => ({
      photo: await repository.getPhoto(id),
      nextId: (await repository.getOlderPhoto(id, projectName))?.id ?? null,
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};

/** The photo saved last. The data is null without photos. */
export const useLatestPhoto = () =>
  useQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'latest'],
    queryFn: useRepository().getLatestPhoto,
  });

/** The projects that have photos, most recently used first. */
export const usePhotoProjects = () =>
  useQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'projects'],
    queryFn: useRepository().listProjects,
  });

/** The number that the project's next saved photo gets; null without a project, and until it has been read. */
export const useNextProjectNumber = (projectName: string | null) => {
  const repository = useRepository();

  const { data } = useQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'nextProjectNumber', projectName],
    queryFn:
      projectName === null
        ? skipToken
        : () => repository.getNextProjectNumber(projectName),
    // A cached number can be one that has since been used.
    gcTime: 0,
  });
  return data ?? null;
};

export const useIsPhotoFileMissing = ({ fileName }: Photo) => {
  const { files } = useRuntime().services;

  const { data } = useQuery({
    // Outside the photo queries, so that a photo being deleted does not show as missing.
    queryKey: ['photoFile', fileName],
    queryFn: () => files.getInfo(getPhotoPath(fileName)),
    gcTime: 0,
  });
  return data === null;
};

/** Reads the matching photos' keys when an action needs them, including those whose page has not loaded. */
export const useListPhotoKeys = () => {
  const { t } = useTranslation();
  const repository = useRepository();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: ['listPhotoKeys'],
    mutationFn: (filter: PhotoFilter) => repository.listPhotoKeys(filter),
    onError: error =>
      showStorageError(t('The photos could not be read.'), error),
  });
};

export const useSavePhotoNote = () => {
  const repository = useRepository();

  return useMutation({
    mutationKey: ['savePhotoNote'],
    mutationFn: ({ id, note }: Pick<Photo, 'id' | 'note'>) =>
      repository.updateNote(id, note),
    onSuccess: useRefreshPhotos(),
  });
};

interface Move {
  ids: string[];
  /** null removes the photos from their projects. */
  projectName: string | null;
}

export const useMovePhotos = () => {
  const { t } = useTranslation();
  const { photoQueue } = useRuntime();
  const showToast = useToast();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: [MOVE_MUTATION_NAME],
    mutationFn: ({ ids, projectName }: Move) =>
      photoQueue.movePhotos(ids, projectName),
    onSuccess: (_result, { ids }) =>
      showToast({
        message: t('{{count}} photos moved', { count: ids.length }),
      }),
    onError: error =>
      showStorageError(t('The photos could not be moved.'), error),
  });
};

/** Calls `onMoved` after any scene has moved photos. */
export const useOnPhotosMoved = (onMoved: () => void) => {
  const mutationCache = useQueryClient().getMutationCache();
  const reportMove = useEffectEvent(onMoved);

  useEffect(
    () =>
      mutationCache.subscribe(event => {
        if (
          event.type === 'updated' &&
          event.action.type === 'success' &&
          event.mutation.options.mutationKey?.[0] === MOVE_MUTATION_NAME
        ) {
          reportMove();
        }
      }),
    [mutationCache],
  );
};

interface Deletion {
  ids: string[];
  /** Filled as the deletion proceeds. */
  deletedIds: string[];
}

/** Stops at the first failure. `onSettled` receives the ids that are gone, also after a failure. */
export const useDeletePhotos = (onSettled?: (deletedIds: string[]) => void) => {
  const { t } = useTranslation();
  const { photoQueue } = useRuntime();
  const refreshPhotos = useRefreshPhotos();
  const showStorageError = useStorageErrorToast();
  // Whole percentages limit the number of renders.
  const [percentage, setPercentage] = useState(0);

  const { mutate, isPending } = useMutation({
    mutationKey: ['deletePhotos'],
    async mutationFn({ ids, deletedIds }: Deletion) {
      setPercentage(0);
      for (const id of ids) {
        await photoQueue.deletePhotos([id]);
        deletedIds.push(id);
        setPercentage(Math.floor((deletedIds.length / ids.length) * 100));
      }
    },
    onError: (error, { ids, deletedIds }) =>
      showStorageError(
        t('{{count}} photos could not be deleted.', {
          count: ids.length - deletedIds.length,
        }),
        error,
      ),
    async onSettled(_result, _error, { deletedIds }) {
      await refreshPhotos();
      onSettled?.(deletedIds);
    },
  });

  return {
    deletePhotos: (ids: string[]) => mutate({ ids, deletedIds: [] }),
    isPending,
    /** From 0 to 1. */
    progress: percentage / 100,
  };
};
