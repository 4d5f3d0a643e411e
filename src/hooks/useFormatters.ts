import { useMemo } from 'react';

import { useServices } from '~/services/context';
import { useAppSelector } from '~/store/hooks';
import { selectLanguage } from '~/store/selectors';
import { formatTime, type TimeStyle, type ZonedTime } from '~/util/time';
import { createUnitFormatter } from '~/util/units';

import { useSetting } from './useSettings';

export const useLanguage = () => useAppSelector(selectLanguage);

export const useUnitFormatter = () => {
  const units = useSetting('units');
  const tempUnit = useSetting('tempUnit');
  const language = useLanguage();

  return useMemo(
    () => createUnitFormatter({ units, tempUnit, language }),
    [units, tempUnit, language],
  );
};

export const useTimeFormatter = () => {
  const { clock } = useServices();
  const language = useLanguage();

  return useMemo(() => {
    const toLocalTime = (timeMs: number): ZonedTime => ({
      timeMs,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs),
    });

    const formatLocalTime = (timeMs: number, style: TimeStyle) =>
      formatTime(toLocalTime(timeMs), style, language);

    return {
      formatLocalTime,

      formatGmtTime: (timeMs: number, style: TimeStyle) =>
        formatTime({ timeMs, utcOffsetMinutes: 0 }, style, language),
    };
  }, [clock, language]);
};
