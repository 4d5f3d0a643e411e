import { useState } from 'react';

import { usePhotoProjects } from '~/hooks/data/photos';

export const useProjectFilter = () => {
  const [chosenName, setProjectName] = useState<string | null>(null);
  const { data: projects = [] } = usePhotoProjects();
  const projectNames = projects.map(project => project.projectName);

  return {
    projectNames,
    // A project disappears with its last photo.
    projectName: projectNames.find(name => name === chosenName) ?? null,
    setProjectName,
  };
};
