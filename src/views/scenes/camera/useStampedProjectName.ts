import { useSetting } from '~/hooks/useSettings';

/** The project of the next photo: none while that stamp field is off. */
export const useStampedProjectName = () => {
  const projectName = useSetting('projectName');
  return useSetting('stampFields').includes('project') ? projectName : null;
};
