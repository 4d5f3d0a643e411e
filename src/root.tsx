import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppFonts } from '~/hooks/useAppFonts';
import { getSupportedLanguage } from '~/lib/i18n';
import { ensureStartup } from '~/runtime/startup';
import type { Services } from '~/services';
import { ServicesContext } from '~/services/context';
import { App } from '~/views/app/App';
import { AppearanceProvider } from '~/views/app/AppearanceProvider';
import { StorageFailureScreen } from '~/views/app/StorageFailureScreen';

/** The app. The entry point supplies its services and the safe area. The splash stays until it renders. */
export const Root = ({ services }: { services: Services }) => {
  const areFontsReady = useAppFonts();
  const startup = ensureStartup(services);
  const state = useSyncExternalStore(startup.watchState, startup.getState);

  if (state.status === 'opening' || !areFontsReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        {state.status === 'ready' ? (
          <App runtime={state.runtime} />
        ) : (
          <AppearanceProvider
            themeName={state.settings.theme}
            language={
              state.settings.language ??
              getSupportedLanguage(services.system.getLanguageCodes())
            }
          >
            <StorageFailureScreen error={state.error} startup={startup} />
          </AppearanceProvider>
        )}
      </ServicesContext>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
