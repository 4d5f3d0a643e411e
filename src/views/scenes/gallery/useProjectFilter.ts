import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { PHOTOS_QUERY_KEY, usePhotoStore } from '~/hooks/usePhotoStore';

export const useProjectFilter = () => {
  const { repository } = usePhotoStore();
  const [chosenName, setProjectName] = useState<string | null>(null);
  const { data: projects = [] } = useQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'galleryProjects'],
    queryFn: () => repository.listProjects(),
  });
  const projectNames = projects.map(project => project.projectName);

  return {
    projectNames,
    // A project disappears with its last photo.
    projectName: projectNames.find(name => name === chosenName) ?? null,
    setProjectName,
  };
};
