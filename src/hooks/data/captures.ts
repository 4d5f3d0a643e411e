import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { isSameProject } from '~/lib/photos/projectName';
import { PHOTOS_QUERY_KEY } from '~/runtime/photoQueue';

import { useRuntime } from '../useRuntime';
import { useNextProjectNumber } from './photos';

export const usePhotoQueueState = () => {
  const { watchState, getState } = useRuntime().photoQueue;
  return useSyncExternalStore(watchState, getState);
};

/** The number of presses that are on their way to a photo, without those that wait after a failure. */
export const useSavingCount = () => {
  const { presses, captures } = usePhotoQueueState();
  const queued = captures.filter(({ status }) => status === 'queued');
  return presses.length + queued.length;
};

/** The number that a photo taken now would get, after the captures that are not saved yet. */
export const useNextCaptureNumber = (projectName: string | null) => {
  const { presses, captures } = usePhotoQueueState();
  const storedNextNumber = useNextProjectNumber(projectName);
  if (storedNextNumber === null) return null;

  const numbers = [
    ...presses.map(press => ({ ...press, projectNumber: null })),
    ...captures.map(capture => capture.data.record),
  ]
    .filter(capture => isSameProject(capture.projectName, projectName))
    .map(capture => capture.projectNumber);
  const unnumberedCount = numbers.filter(number => number === null).length;

  return (
    Math.max(storedNextNumber, ...numbers.map(number => (number ?? 0) + 1)) +
    unnumberedCount
  );
};

/** The project's latest photo that has a position. */
export const useLatestPositionedPhoto = (projectName: string | null) => {
  const { repository } = useRuntime().photoQueue;

  return useQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'latestPositioned', projectName],
    queryFn:
      projectName === null
        ? skipToken
        : () => repository.getLatestPositionedPhoto(projectName),
  });
};

export const useDeleteWaitingCaptures = () =>
  useMutation({
    mutationKey: ['deleteWaitingCaptures'],
    mutationFn: useRuntime().photoQueue.deleteWaitingCaptures,
  });
