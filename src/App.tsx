import './styles/global.css';
import type {NavigationContainerRef} from '@react-navigation/native';
import type {ReactElement, Ref} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {DoubleTapGuardProvider} from '@components/common/DoubleTapGuard';
import {ErrorBoundary} from '@components/common/ErrorBoundary';
import {ToastProvider} from '@components/common/ToastProvider';
import {UnreadableRecordsDialog} from '@components/settings/UnreadableRecordsDialog';
import {useFlushOnBackground} from '@hooks/useFlushOnBackground';
import {AppNavigation} from '@navigation/AppNavigation';
import type {RootStackParamList} from '@navigation/types';
import {LanguageProvider} from '@providers/LanguageProvider';
import {ServicesProvider} from '@providers/ServicesProvider';
import {ThemeProvider} from '@providers/ThemeProvider';
import type {AppServices} from '@services/AppServices';
import type {AppStore} from '@store/store';

interface AppProps {
  services: AppServices;
  store: AppStore;
  navigationRef?: Ref<NavigationContainerRef<RootStackParamList>>;
}

export function App({services, store, navigationRef}: AppProps): ReactElement {
  useFlushOnBackground(store);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={store}>
          <ServicesProvider value={services}>
            <LanguageProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <DoubleTapGuardProvider>
                    <ToastProvider>
                      <AppNavigation ref={navigationRef} />
                      <UnreadableRecordsDialog />
                    </ToastProvider>
                  </DoubleTapGuardProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </LanguageProvider>
          </ServicesProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
