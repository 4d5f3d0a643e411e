import { useQuery } from '@tanstack/react-query';

import { getPhotoPath } from '~/lib/photos/paths';
import type { Photo } from '~/lib/photos/types';
import { useServices } from '~/services/context';

export const useIsFileMissing = ({ fileName }: Photo) => {
  const { files } = useServices();
  const { data } = useQuery({
    // Outside the photo queries, so that a photo being deleted does not show as missing.
    queryKey: ['photoFile', fileName],
    queryFn: () => files.getInfo(getPhotoPath(fileName)),
    gcTime: 0,
  });

  return data === null;
};
