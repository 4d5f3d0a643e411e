import { useTranslation } from 'react-i18next';

import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useOpenUrl } from '~/hooks/useOpenUrl';
import { Banner } from '~/views/components/Banner';
import { Button } from '~/views/components/Button';

import { ConditionsCard } from './ConditionsCard';
import { CurrentSummary } from './CurrentSummary';
import { DaysCard } from './DaysCard';
import { ForecastStatus } from './ForecastStatus';
import { HoursCard } from './HoursCard';
import { PressureCard } from './PressureCard';
import type { SkyColors } from './skyColors';
import { SunCard } from './SunCard';
import type { Outlook, Weather } from './useWeather';
import { WeatherLayout } from './WeatherLayout';

interface Props {
  weather: Weather;
  outlook: Outlook;
  sky: SkyColors;
}

export const ForecastContent = ({ weather, outlook, sky }: Props) => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const locationNotice = useLocationNotice();
  const { place, point, pressure, nowMs, toZonedTime } = weather;

  return (
    <WeatherLayout
      sky={sky}
      summary={
        <>
          <CurrentSummary outlook={outlook} toZonedTime={toZonedTime} />
          <ForecastStatus weather={weather} outlook={outlook} />
        </>
      }
    >
      {!place && locationNotice && (
        <Banner {...locationNotice} tone="neutral" />
      )}
      <HoursCard outlook={outlook} toZonedTime={toZonedTime} />
      {pressure && (
        <PressureCard
          report={pressure}
          seaLevelHpa={outlook.present.pressureHpa}
        />
      )}
      <DaysCard outlook={outlook} toZonedTime={toZonedTime} />
      <ConditionsCard conditions={outlook.present} />
      <SunCard
        position={place ?? point ?? outlook.forecast}
        nowMs={nowMs}
        toZonedTime={toZonedTime}
      />
      <Button
        variant="text"
        size="small"
        icon="open-outline"
        label={t('Weather data by Open-Meteo.com')}
        onPress={() => openUrl('https://open-meteo.com/')}
      />
    </WeatherLayout>
  );
};
