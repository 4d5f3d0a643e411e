import { getRemainingHours } from '~/lib/weather/hours';
import { hasLocalTemperature } from '~/lib/weather/localWeather';

import { useLocalForecast } from './data/forecasts';

/** null unless a recent forecast for the user's position and height is at hand. */
export const useCurrentTemperatureC = (): number | null => {
  const { forecast, nowMs } = useLocalForecast(hasLocalTemperature);

  return forecast && getRemainingHours(forecast, nowMs).present.tempC;
};
