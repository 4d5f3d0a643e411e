import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getSupportedLanguage } from '~/lib/i18n';
import { useServices } from '~/services/context';
import { useAppDispatch } from '~/store/hooks';
import { systemChanged } from '~/store/system';

/** Start-up counts as complete after this long even if no scene has shown a heading. */
const MAX_STARTUP_MS = 3000;

/** Mirrors the device's state into the system slice. Mounted once. */
export const useSystemTracking = () => {
  const { system, display, connectivity } = useServices();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      system.watchForeground(isForeground => {
        const deviceLanguage = getSupportedLanguage(system.getLanguageCodes());
        dispatch(systemChanged({ isForeground, deviceLanguage }));
        // Stale queries refetch when focus returns.
        focusManager.setFocused(isForeground);
      }),
    [system, dispatch],
  );

  useEffect(
    () =>
      display.watchFontScale(fontScale =>
        dispatch(systemChanged({ fontScale })),
      ),
    [display, dispatch],
  );

  useEffect(
    () =>
      connectivity.watchOnline(isOnline =>
        dispatch(systemChanged({ isOnline })),
      ),
    [connectivity, dispatch],
  );

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(systemChanged({ isStartupComplete: true })),
      MAX_STARTUP_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch]);
};
