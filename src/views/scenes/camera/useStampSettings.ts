import { useTranslation } from 'react-i18next';

import { useLanguage, useUnitFormatter } from '~/hooks/useFormatters';
import { useSetting } from '~/hooks/useSettings';
import type { StampFormat } from '~/lib/photos/stampLines';

export const useStampFormat = (): StampFormat => {
  const { t } = useTranslation();

  return {
    coordFormat: useSetting('coordFormat'),
    language: useLanguage(),
    unitFormatter: useUnitFormatter(),
    t,
  };
};

/** The project of the next photo: none while that stamp field is off. */
export const useStampedProjectName = () => {
  const projectName = useSetting('projectName');
  return useSetting('stampFields').includes('project') ? projectName : null;
};
