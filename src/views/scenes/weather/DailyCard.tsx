import { useTranslation } from 'react-i18next';

import { useLanguage } from '~/hooks/useFormatters';
import type { Outlook } from '~/lib/weather/outlook';
import { createTemperatureScale } from '~/lib/weather/temperatureScale';
import { formatTime, type ZonedTime } from '~/util/time';

import { DayRow } from './DayRow';
import { ForecastCard } from './ForecastCard';

interface Props {
  outlook: Outlook;
  now: ZonedTime;
}

export const DailyCard = ({ outlook: { days, present }, now }: Props) => {
  const { t } = useTranslation();
  const language = useLanguage();
  if (days.length === 0) return null;

  const today = formatTime(now, 'isoDate');
  const getLevel = createTemperatureScale(
    days.flatMap(day => [day.minC, day.maxC]),
  );
  const formatWeekday = (date: string) =>
    formatTime(
      { timeMs: Date.parse(date), utcOffsetMinutes: 0 },
      'weekday',
      language,
    );

  return (
    <ForecastCard
      title={t('{{count}} days', {
        count: days.length,
      })}
    >
      {days.map(day => (
        <DayRow
          key={day.date}
          day={day}
          name={day.date === today ? t('Today') : formatWeekday(day.date)}
          presentTempC={day.date === today ? present.tempC : null}
          getLevel={getLevel}
        />
      ))}
    </ForecastCard>
  );
};
