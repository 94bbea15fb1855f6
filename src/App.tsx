import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Toast } from '@/components/Toast';
import { FailureView } from '@/features/launch/FailureView';
import { StoredDataProvider } from '@/features/launch/StoredDataProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/servicesContext';
import { QueryProvider } from '@/state/QueryProvider';

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <FailureView failure="render" onRetry={resetErrorBoundary} />;
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider preload={false}>
            <QueryProvider>
              <StoredDataProvider>
                <ErrorBoundary FallbackComponent={RenderFailure}>
                  <RootNavigator />
                </ErrorBoundary>
                <Toast />
              </StoredDataProvider>
            </QueryProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
