import type { ReactElement } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { InterfaceProviders } from '@/components/ui/InterfaceProviders';
import { AppNavigation } from '@/navigation/AppNavigation';
import { persistor, store } from '@/redux/store';

export function App(): ReactElement {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <InterfaceProviders>
          <ErrorBoundary>
            <AppNavigation />
          </ErrorBoundary>
        </InterfaceProviders>
      </PersistGate>
    </Provider>
  );
}
