import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';

import {
  BehindSheets,
  CrashNotice,
  PromptHost,
  ToastHost,
} from './components/layout';
import { Doorway } from './navigation/Doorway';
import { runClock } from './store/clock';
import { watchNetwork } from './store/connection';
import { watchInviteLinks } from './store/invites';
import { restoreLogin } from './store/login';
import { queryClient } from './store/queries';
import { palette } from './theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: palette.accent,
    background: palette.background,
    card: 'transparent',
  },
};

export function Repfellow(): ReactElement {
  useEffect(() => void restoreLogin(), []);
  useEffect(() => runClock(), []);
  useEffect(() => watchNetwork(), []);
  useEffect(() => watchInviteLinks(), []);

  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {/* A cached answer may be what broke the screen, so none is kept. */}
        <ErrorBoundary
          FallbackComponent={CrashNotice}
          onReset={() => queryClient.clear()}
        >
          <QueryClientProvider client={queryClient}>
            <NavigationContainer
              theme={NAVIGATION_THEME}
              documentTitle={{ enabled: false }}
            >
              <PortalProvider>
                <BehindSheets>
                  <Doorway />
                </BehindSheets>
                <PromptHost />
              </PortalProvider>
            </NavigationContainer>
          </QueryClientProvider>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.background },
});
