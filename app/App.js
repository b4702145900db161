import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../context/ServicesContext';
import { AppLockGate } from './lock/AppLockGate';
import { RootNavigator } from './navigation/RootNavigator';
import { DatabaseProvider } from './shell/DatabaseProvider';
import { PreferencesProvider } from './shell/PreferencesProvider';
import { RecoveryScreen } from './shell/RecoveryScreen';
import { ToastHost } from './shell/ToastHost';

function renderCrashScreen({ resetErrorBoundary }) {
  return <RecoveryScreen reason="crashed" onRetry={resetErrorBoundary} />;
}

/** @param {{services: import('../context/serviceTypes').Services}} props */
export function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <DatabaseProvider>
              <ErrorBoundary fallbackRender={renderCrashScreen}>
                <PreferencesProvider>
                  <AppLockGate>
                    <RootNavigator />
                    <ToastHost />
                  </AppLockGate>
                </PreferencesProvider>
              </ErrorBoundary>
            </DatabaseProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
