import { skipToken, useQuery } from '@tanstack/react-query';

import { PHOTOS_QUERY_KEY, usePhotoStore } from './usePhotoStore';

/** The number that the project's next saved photo gets; null without a project, and until it has been read. */
export const useNextProjectNumber = (projectName: string | null) => {
  const { repository } = usePhotoStore();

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
