import { useTranslation } from 'react-i18next';

import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';

/** Says why the running recording gains no points. null while it has usable fixes. */
export const usePauseNotice = () => {
  const { t } = useTranslation();

  return useAppSelector(state => {
    const reading = selectPositionReading(state);
    if (reading === null || reading.isStale) return t('Paused: no GPS');
    return reading.isCoarse ? t('Paused: weak GPS') : null;
  });
};
