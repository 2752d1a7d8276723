import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ReminderSync } from '@/features/reminders/ReminderSync';
import type { Adapters } from '@/ports/Adapters';
import { AdaptersContext } from '@/shared/hooks/useAdapters';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { ToastProvider } from '@/shared/toast/ToastProvider';

import { ErrorScreen } from './ErrorScreen';
import { Navigation } from './Navigation';
import { StartupGate } from './StartupGate';

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <GestureHandlerRootView>
      <AdaptersContext value={adapters}>
        <adapters.SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <StatusBar style="auto" />
              <ErrorBoundary FallbackComponent={ErrorScreen}>
                <StartupGate>
                  <ToastProvider>
                    <Navigation />
                    <ReminderSync />
                  </ToastProvider>
                </StartupGate>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </adapters.SafeAreaProvider>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}
