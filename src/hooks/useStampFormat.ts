import { useTranslation } from 'react-i18next';

import type { StampFormat } from '~/lib/photos/photoValues';

import { useLanguage, useUnitFormatter } from './useFormatters';
import { useSetting } from './useSettings';

export const useStampFormat = (): StampFormat => {
  const { t } = useTranslation();

  return {
    coordFormat: useSetting('coordFormat'),
    language: useLanguage(),
    unitFormatter: useUnitFormatter(),
    t,
  };
};
