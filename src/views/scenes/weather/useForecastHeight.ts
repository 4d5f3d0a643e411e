import { useTranslation } from 'react-i18next';

import type { Forecast } from '~/lib/weather/forecast';
import { getHeightMismatchM } from '~/lib/weather/localWeather';
import { getUserAltitudeM, type WeatherPlace } from '~/lib/weather/point';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';

import { useWeatherFormatter } from './useWeatherFormatter';

/** A satellite altitude is no more precise. */
const DIFFERENCE_STEP_M = 10;

/** Text such as "For 2320 m", or null if the height is unknown. `isMismatch`: it is not the height that the title implies. */
export const useForecastHeight = (
  forecast: Forecast,
  place: WeatherPlace | null,
) => {
  const { t } = useTranslation();
  const { formatHeight } = useWeatherFormatter();
  const userMismatchM = useAppSelector(state => {
    const reading = selectPositionReading(state);
    const mismatchM =
      reading && getHeightMismatchM(forecast, getUserAltitudeM(reading));
    return (
      mismatchM && Math.round(mismatchM / DIFFERENCE_STEP_M) * DIFFERENCE_STEP_M
    );
  });
  if (forecast.elevationM === null) return null;

  const height = formatHeight(forecast.elevationM);
  const getValues = (mismatchM: number) => ({
    height,
    difference: formatHeight(Math.abs(mismatchM)),
  });

  const placeMismatchM = place && getHeightMismatchM(forecast, place.altM);
  if (placeMismatchM !== null) {
    const values = getValues(placeMismatchM);
    const text =
      placeMismatchM > 0
        ? t('For {{height}}, {{difference}} above this place', values)
        : t('For {{height}}, {{difference}} below this place', values);
    return { text, isMismatch: true };
  }

  if (userMismatchM !== null) {
    const values = getValues(userMismatchM);
    const text =
      userMismatchM > 0
        ? t('For {{height}}, {{difference}} above you', values)
        : t('For {{height}}, {{difference}} below you', values);
    return { text, isMismatch: place === null };
  }

  return { text: t('For {{height}}', { height }), isMismatch: false };
};
