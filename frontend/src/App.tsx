import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from './components/states/CrashFallback';
import { ToastHost } from './components/ToastHost';
import { type Services, ServicesContext } from './context/ServicesContext';
import { ThemeProvider, useTheme } from './context/ThemeContext';
import { useDeviceStatusBinding } from './hooks/useNetwork';
import { RootNavigator } from './navigation/RootNavigator';
import { createQueryClient } from './offline/queryCache';
import { FONT_ASSETS } from './theme/fontAssets';

function AppContent(): ReactElement {
  const { colors, isDark } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;
  useDeviceStatusBinding();

  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={CrashFallback}>{isReady && <RootNavigator />}</ErrorBoundary>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  // Serves the sign-in screens. A signed-in account has a client of its own.
  const [signedOutQueryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={signedOutQueryClient}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <AppContent />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
