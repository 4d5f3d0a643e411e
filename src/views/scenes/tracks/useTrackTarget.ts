import { useAppSelector } from '~/store/hooks';

/** The dial's target if it is this track, otherwise null. */
export const useTrackTarget = (trackId: string) =>
  useAppSelector(({ target }) =>
    target?.kind === 'track' && target.id === trackId ? target : null,
  );
