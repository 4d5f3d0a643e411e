import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useRefreshForecast } from '~/hooks/data/forecasts';
import { useToast } from '~/hooks/useToast';
import { getPreviousUserPoint } from '~/lib/weather/point';
import type { RequestFailure } from '~/lib/weather/request';

import { describeFailure } from './describeFailure';
import type { Weather } from './useWeather';

/** The pull and the buttons that force a request. */
export const useRefresh = ({ point, forecast }: Weather) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, isPending, variables } = useRefreshForecast();
  const refreshPoint = point ?? (forecast && getPreviousUserPoint(forecast));

  const reportOutcome = (failure: RequestFailure | null) => {
    const message = failure
      ? describeFailure(failure, t)
      : t('Weather updated');

    // The scene itself shows any other cause.
    if (failure?.cause === 'offline' && forecast) showToast({ message });
    else AccessibilityInfo.announceForAccessibility(message);
  };

  const refreshForecast = (isPull: boolean) => {
    if (!refreshPoint) return;
    mutate({ point: refreshPoint, isPull }, { onSuccess: reportOutcome });
  };

  return {
    isAvailable: refreshPoint !== null,
    isPending,
    isPulled: isPending && variables.isPull,
    onPull: () => refreshForecast(true),
    onPress: () => refreshForecast(false),
  };
};

export type Refresh = ReturnType<typeof useRefresh>;
