import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { awaitWithTimeout } from '~/lib/async/timeout';
import { useServices } from '~/services/context';
import { useAppStore } from '~/store/hooks';
import { accessChanged, locationFailed } from '~/store/location';

import { useToast } from './useToast';

const ACCESS_TIMEOUT_MS = 10_000;

/** Returns `refreshAccess`, which reads the permission and the location switch into the store. It never rejects. */
export const useRefreshLocationAccess = () => {
  const { location } = useServices();
  const store = useAppStore();

  return useCallback(async () => {
    try {
      const access = await awaitWithTimeout(
        location.getAccess(),
        'location.getAccess',
        ACCESS_TIMEOUT_MS / 1000,
      );
      if (!shallowEqual(access, store.getState().location.access)) {
        store.dispatch(accessChanged(access));
      }
    } catch {
      store.dispatch(locationFailed());
    }
  }, [location, store]);
};

/** Returns `grantAccess`, which prompts while the system allows it and opens the system settings otherwise. */
export const useGrantLocationAccess = () => {
  const { t } = useTranslation();
  const { location, system } = useServices();
  const store = useAppStore();
  const refreshAccess = useRefreshLocationAccess();
  const showToast = useToast();

  const requestAccess = () => {
    const { access } = store.getState().location;
    if (access?.isServiceEnabled === false)
      return system.openLocationSettings();

    const canPrompt =
      access?.permission === 'undetermined' || access?.permission === 'denied';
    return canPrompt ? location.requestPermission() : system.openAppSettings();
  };

  return () => {
    requestAccess().then(refreshAccess, () =>
      showToast({
        message: t(
          'Open the phone’s settings and allow location for Northmark.',
        ),
      }),
    );
  };
};
