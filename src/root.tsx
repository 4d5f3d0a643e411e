import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAppFonts } from '~/hooks/useAppFonts';
import { Router } from '~/lib/navigation/router';
import { openAppStorage, type AppStorage } from '~/lib/startup';
import type { Services } from '~/services';
import { AppProviders } from '~/views/app/AppProviders';
import { BackgroundTasks } from '~/views/app/BackgroundTasks';
import { CrashScreen } from '~/views/app/CrashScreen';
import { StorageFailureScreen } from '~/views/app/StorageFailureScreen';
import { ToastProvider } from '~/views/components/ToastProvider';

/** The app. The entry point supplies its services and the safe area. The splash stays until it renders. */
export const Root = ({ services }: { services: Services }) => {
  const areFontsReady = useAppFonts();
  const [storage, setStorage] = useState<AppStorage | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    void openAppStorage(services).then(setStorage);
  }, [services, attemptCount]);

  if (storage === null || !areFontsReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <AppProviders services={services} storage={storage}>
        {storage.failure ? (
          <StorageFailureScreen
            error={storage.failure.error}
            onRetry={() => setAttemptCount(attemptCount + 1)}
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
