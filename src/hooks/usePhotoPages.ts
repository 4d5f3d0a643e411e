import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { PhotoCursor } from '~/lib/photos/repository';

import { PHOTOS_QUERY_KEY, usePhotoStore } from './usePhotoStore';

// An invalidation reloads every cached page, so the pages are dropped when their last scene closes.
const CACHE_OPTIONS = { staleTime: Infinity, gcTime: 0 };

/** The photos of a project, or all of them, newest first. Gallery and the photo view share the loaded pages. */
export const usePhotoPages = (projectName: string | null) => {
  const { repository } = usePhotoStore();

  const pages = useInfiniteQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'pages', projectName],
    queryFn: ({ pageParam }) =>
      repository.listPhotos({ projectName, cursor: pageParam }),
    initialPageParam: null as PhotoCursor | null,
    getNextPageParam: page => page.nextCursor,
    ...CACHE_OPTIONS,
  });

  // Counting reads the whole index, so the first page does not wait for it.
  const { data: dayCounts, refetch: refetchDayCounts } = useQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'dayCounts', projectName],
    queryFn: () => repository.countPhotosByDay({ projectName }),
    enabled: pages.data !== undefined,
    ...CACHE_OPTIONS,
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
