import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '~/hooks/useOpenUrl';
import type { Position } from '~/lib/geo/types';
import type { Forecast } from '~/lib/weather/forecast';
import { getOutlook } from '~/lib/weather/outlook';
import type { ZonedTime } from '~/util/time';
import { Button } from '~/views/components/Button';

import { ConditionsCard } from './ConditionsCard';
import { CurrentSummary } from './CurrentSummary';
import { DailyCard } from './DailyCard';
import { ForecastPlace } from './ForecastPlace';
import { HourlyCard } from './HourlyCard';
import { SunCard } from './SunCard';
import { UpdateStatus } from './UpdateStatus';
import { WeatherLayout } from './WeatherLayout';

interface Props {
  forecast: Forecast;
  position: Position;
  now: ZonedTime;
  isOffline: boolean;
}

/** Memoised, because the scene also renders at each change in the state of a request. */
export const ForecastContent = memo(function ForecastContent({
  forecast,
  position,
  now,
  isOffline,
}: Props) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const outlook = getOutlook(forecast, now);

  return (
    <WeatherLayout
      summary={
        <>
          <ForecastPlace forecast={forecast} position={position} />
          <CurrentSummary conditions={outlook.present} />
          <UpdateStatus
            outlook={outlook}
            fetchedAtMs={forecast.fetchedAtMs}
            nowMs={now.timeMs}
            isOffline={isOffline}
          />
        </>
      }
    >
      <ConditionsCard conditions={outlook.present} />
      <SunCard position={position} now={now} />
      <HourlyCard outlook={outlook} />
      <DailyCard outlook={outlook} now={now} />
      <Button
        variant="text"
        size="small"
        icon="open-outline"
        label={t('Weather data by Open-Meteo.com')}
        onPress={() => openUrl('https://open-meteo.com/')}
      />
    </WeatherLayout>
  );
});
