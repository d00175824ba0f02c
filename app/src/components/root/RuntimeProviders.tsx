import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { CoreRuntime } from '../../redux/createCoreRuntime';
import { useAppSelector } from '../../redux/hooks';
import { selectThemePreference } from '../../redux/preferencesSlice';
import { ThemeProvider } from '../../theme';
import { ToastHost } from '../feedback/ToastHost';
import { ConfirmProvider } from '../overlays/ConfirmProvider';
import { ErrorBoundary } from './ErrorBoundary';

function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const themePreference = useAppSelector(selectThemePreference);

  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary>
        <ConfirmProvider>
          {children}
          <ToastHost />
        </ConfirmProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

interface RuntimeProvidersProps {
  runtime: CoreRuntime;
  /** Called after the first render, also if that shows the error boundary's screen. */
  onReady?: () => void;
  children: ReactNode;
}

/** The providers of the phone app and the web version. Renders once the state is restored. */
export function RuntimeProviders({
  runtime,
  onReady,
  children,
}: RuntimeProvidersProps): ReactElement | null {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void runtime.restored.then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(() => {
    if (isRestored) {
      onReady?.();
    }
  }, [isRestored, onReady]);

  if (!isRestored) {
    return null;
  }

  return (
    <StoreProvider store={runtime.store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={runtime.i18n}>
            <ThemedRoot>{children}</ThemedRoot>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </StoreProvider>
  );
}
