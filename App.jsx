import './global.css';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import {
  OverlayBackground,
  renderPaperIcon,
  ToastHost,
} from './components/common';
import { RenderErrorBoundary } from './components/Recovery';
import { navigationTheme, paperTheme } from './constants/libraryThemes';
import { AdaptersContext } from './hooks/useAdapters';
import RootNavigator from './navigation/RootNavigator';
import { queryClient } from './services/queryClient';

const paperSettings = { icon: renderPaperIcon };

SplashScreen.preventAutoHideAsync();

/** `children` render above every screen, inside all providers. */
export default function App({ runtime, children }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The app opens even if some stored state is unreadable.
    runtime.ready.finally(() => setIsReady(true));
  }, [runtime]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={runtime.adapters}>
            <StoreProvider store={runtime.store}>
              <QueryClientProvider client={queryClient}>
                <NavigationContainer
                  theme={navigationTheme}
                  documentTitle={{ enabled: false }}
                >
                  <PaperProvider theme={paperTheme} settings={paperSettings}>
                    <OverlayBackground>
                      <RenderErrorBoundary>
                        <RootNavigator />
                      </RenderErrorBoundary>
                      {children}
                    </OverlayBackground>
                  </PaperProvider>
                </NavigationContainer>
                <ToastHost />
              </QueryClientProvider>
            </StoreProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
