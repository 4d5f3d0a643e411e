import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import type { useForecast } from '~/hooks/useForecast';
import { useToast } from '~/hooks/useToast';

import { describeFailure } from './describeFailure';
import { RefreshButton } from './RefreshButton';

/** Handles the pull, and puts a button with the same effect in the header. */
export const useRefresh = ({
  forecast,
  isFetching,
  refetchForecast,
}: ReturnType<typeof useForecast>) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isPulled, setIsPulled] = useState(false);
  const hasForecast = forecast !== null;

  const refreshForecast = useCallback(async () => {
    const failure = await refetchForecast();
    const message = failure
      ? describeFailure(failure, t)
      : t('Weather updated');

    // Without a forecast, the scene itself shows the cause.
    if (failure && hasForecast) showToast({ message });
    else AccessibilityInfo.announceForAccessibility(message);
  }, [refetchForecast, hasForecast, showToast, t]);

  const onPress = useCallback(() => void refreshForecast(), [refreshForecast]);

  const onPull = () => {
    setIsPulled(true);
    void refreshForecast().finally(() => setIsPulled(false));
  };

  const isBusy = isFetching && !isPulled;
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <RefreshButton isBusy={isBusy} onPress={onPress} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, isBusy, onPress]);

  return { isPulled, onPull, onPress };
};
