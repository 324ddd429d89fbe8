import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountQueryProvider } from './api/AccountQueryProvider';
import { startConnectivityMonitoring } from './api/connectivity';
import {
  SignInExtrasContext,
  type SignInExtrasRenderer,
} from './components/account/SignInExtrasContext';
import { ConfirmationDialog } from './components/ConfirmationDialog';
import { ErrorBoundary } from './components/ErrorBoundary';
import { GestureRoot } from './components/platform/GestureRoot';
import { KeyboardProvider } from './components/platform/keyboard';
import { ToastHost } from './components/ToastHost';
import { setAppConfig, type AppConfig } from './config';
import { restorePendingLink } from './navigation/pendingLink';
import { ServicesContext, type Services } from './services/ServicesContext';
import { SessionGate } from './SessionGate';
import { restoreSession } from './stores/sessionStore';
import { createStyles, useTheme } from './theme';
import { fontAssets } from './theme/fontAssets';
import { ThemeProvider } from './theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export interface AppProps extends AppConfig {
  services: Services;
  /** Renders additional content on the Sign-in screen. */
  renderSignInExtras?: SignInExtrasRenderer;
}

export function App({ apiUrl, services, renderSignInExtras }: AppProps) {
  const isReady = useStartup(apiUrl);
  if (!isReady) return null;
  return (
    <GestureRoot style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <ServicesContext value={services}>
              <SignInExtrasContext value={renderSignInExtras}>
                <AppContent />
              </SignInExtrasContext>
            </ServicesContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

function AppContent() {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  useEffect(() => {
    // The window shows behind the app during rotation and keyboard transitions.
    void setBackgroundColorAsync(colors.canvas);
  }, [colors.canvas]);
  return (
    <View style={styles.root}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        <AccountQueryProvider>
          <SessionGate />
        </AccountQueryProvider>
      </ErrorBoundary>
      <ConfirmationDialog />
      <ToastHost />
    </View>
  );
}

/** Loads the fonts and the stored state behind the splash screen; returns true when done. */
function useStartup(apiUrl: string): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    setAppConfig({ apiUrl });
    startConnectivityMonitoring();
    void Promise.allSettled([restoreSession(), restorePendingLink()]).then(() =>
      setIsRestored(true),
    );
  }, [apiUrl]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
}));
