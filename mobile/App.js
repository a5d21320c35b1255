import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import DialogProvider from './src/components/DialogProvider';
import SnackbarProvider from './src/components/SnackbarProvider';
import RootNavigator from './src/navigation/RootNavigator';
import StorageGate from './src/navigation/StorageGate';
import { ServicesContext } from './src/store/ServicesContext';
import ThemeProvider from './src/theme/ThemeProvider';

const App = ({ runtime }) => (
  <ServicesContext value={runtime.services}>
    <Provider store={runtime.store}>
      <I18nextProvider i18n={runtime.i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <SnackbarProvider>
              <DialogProvider>
                <StorageGate loadStoredState={runtime.loadStoredState}>
                  <RootNavigator />
                </StorageGate>
              </DialogProvider>
            </SnackbarProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </Provider>
  </ServicesContext>
);

export default App;
