import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountQueryProvider } from './AccountQueryProvider';
import { AdaptersProvider } from './AdaptersContext';
import { AuthProvider } from './AuthContext';
import { FeedbackProvider } from './FeedbackContext';
import { SessionProvider } from './SessionContext';
import { ThemeProvider } from './ThemeContext';

export function AppProviders({ adapters, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersProvider adapters={adapters}>
            <ThemeProvider>
              <FeedbackProvider>
                <SessionProvider>
                  <AccountQueryProvider>
                    <AuthProvider>{children}</AuthProvider>
                  </AccountQueryProvider>
                </SessionProvider>
              </FeedbackProvider>
            </ThemeProvider>
          </AdaptersProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
