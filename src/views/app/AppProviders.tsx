import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';

import { useLanguage } from '~/hooks/useFormatters';
import { PhotoStoreContext } from '~/hooks/usePhotoStore';
import { useSetting } from '~/hooks/useSettings';
import { useSystemTracking } from '~/hooks/useSystemTracking';
import { ThemeContext } from '~/hooks/useTheme';
import { createI18n } from '~/lib/i18n';
import { createPhotoStore } from '~/lib/photos/photoStore';
import { createQueryClient } from '~/runtime/queryClient';
import type { AppStorage } from '~/runtime/storage';
import type { Services } from '~/services';
import {
  DatabaseContext,
  ServicesContext,
  useServices,
} from '~/services/context';
import { useAppSelector } from '~/store/hooks';
import { THEME_COLORS } from '~/util/theme';

const AppearanceProvider = ({ children }: { children: ReactNode }) => {
  const { display } = useServices();
  const themeName = useSetting('theme');
  const fontScale = useAppSelector(state => state.system.fontScale);
  const language = useLanguage();
  const theme = useMemo(
    () => ({ themeName, fontScale }),
    [themeName, fontScale],
  );
  const i18n = useMemo(() => createI18n(language), [language]);
  useSystemTracking();

  useEffect(() => {
    display.setWindowColor(THEME_COLORS[themeName].background);
    display.hideSplash();
  }, [display, themeName]);

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ThemeContext>
  );
};

interface Props {
  services: Services;
  storage: AppStorage;
  children: ReactNode;
}

export const AppProviders = ({ services, storage, children }: Props) => {
  const [queryClient] = useState(createQueryClient);
  const { database, store } = storage;
  const photoStore = useMemo(
    () =>
      createPhotoStore({
        ...services,
        database,
        createUuid: services.system.createUuid,
      }),
    [services, database],
  );

  return (
    <ServicesContext value={services}>
      <DatabaseContext value={database}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <PhotoStoreContext value={photoStore}>
              <AppearanceProvider>{children}</AppearanceProvider>
            </PhotoStoreContext>
          </QueryClientProvider>
        </StoreProvider>
      </DatabaseContext>
    </ServicesContext>
  );
};
