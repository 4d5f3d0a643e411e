import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';

import { useLanguage } from '~/hooks/useFormatters';
import { RuntimeContext } from '~/hooks/useRuntime';
import { useSetting } from '~/hooks/useSettings';
import { logError } from '~/lib/diagnostics/logError';
import type { Runtime } from '~/runtime';
import { ToastProvider } from '~/views/components/ToastProvider';
import { Router } from '~/views/navigation/router';

import { ActionSheetHost } from './ActionSheetHost';
import { AppearanceProvider } from './AppearanceProvider';
import { CrashScreen } from './CrashScreen';

const Screens = () => (
  <AppearanceProvider themeName={useSetting('theme')} language={useLanguage()}>
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <ToastProvider>
          <CrashScreen onRestart={resetErrorBoundary} />
        </ToastProvider>
      )}
      onError={error => logError('render', error)}
    >
      <ActionSheetHost>
        <ToastProvider>
          <Router />
        </ToastProvider>
      </ActionSheetHost>
    </ErrorBoundary>
  </AppearanceProvider>
);

export const App = ({ runtime }: { runtime: Runtime }) => (
  <RuntimeContext value={runtime}>
    <StoreProvider store={runtime.store}>
      <QueryClientProvider client={runtime.queryClient}>
        <Screens />
      </QueryClientProvider>
    </StoreProvider>
  </RuntimeContext>
);
