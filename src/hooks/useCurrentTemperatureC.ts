import { getLocalTemperatureC } from '~/lib/weather/outlook';
import { useAppSelector } from '~/store/hooks';
import { selectCoarsePosition } from '~/store/selectors';

import { useForecast } from './useForecast';

/** null unless a recent forecast for a nearby position is at hand. */
export const useCurrentTemperatureC = (): number | null => {
  const position = useAppSelector(selectCoarsePosition);
  const { forecast, nowMs } = useForecast(position);

  return position && forecast
    ? getLocalTemperatureC(forecast, position, nowMs)
    : null;
};
