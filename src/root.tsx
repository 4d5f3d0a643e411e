import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppFonts } from '~/hooks/useAppFonts';
import { Router } from '~/views/navigation/router';
import { createStorageOpener, type AppStorage } from '~/runtime/storage';
import type { Services } from '~/services';
import { AppProviders } from '~/views/app/AppProviders';
import { BackgroundTasks } from '~/views/app/BackgroundTasks';
import { CrashScreen } from '~/views/app/CrashScreen';
import { StorageFailureScreen } from '~/views/app/StorageFailureScreen';
import { ToastProvider } from '~/views/components/ToastProvider';

/** The app. The entry point supplies its services and the safe area. The splash stays until it renders. */
export const Root = ({ services }: { services: Services }) => {
  const areFontsReady = useAppFonts();
  const [openStorage] = useState(() => createStorageOpener(services));
  const [storage, setStorage] = useState<AppStorage | null>(null);

  useEffect(() => {
    void openStorage().then(setStorage);
  }, [openStorage]);

  // The user can continue without saving while a retry is pending, and then stays in the app.
  const retryOpening = async () => {
    const retriedStorage = await openStorage();
    setStorage(current => (current?.failure ? retriedStorage : current));
  };

  if (storage === null || !areFontsReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <AppProviders services={services} storage={storage}>
        {storage.failure ? (
          <StorageFailureScreen
            error={storage.failure.error}
            onRetry={() => void retryOpening()}
            onContinue={() => setStorage({ ...storage, failure: null })}
          />
        ) : (
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <ActionSheetProvider useCustomActionSheet>
              <ToastProvider>
                <BackgroundTasks />
                <Router />
              </ToastProvider>
            </ActionSheetProvider>
          </ErrorBoundary>
        )}
      </AppProviders>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
