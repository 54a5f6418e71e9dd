import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@repfellow/app/src/components/layout';
import { AppText, PillButton } from '@repfellow/app/src/components/ui';
import { useAttempt } from '@repfellow/app/src/hooks/useAttempt';
import { runClock } from '@repfellow/app/src/store/clock';
import { palette, space } from '@repfellow/app/src/theme';

import { ClockPanel } from './ClockPanel';
import { resetDemo } from './devCalls';
import { LoginPanel } from './LoginPanel';
import { MailPanel } from './MailPanel';

/** The app at a phone's width, beside the controls of the dev server. */
export function Workbench(): ReactElement {
  const [starts, setStarts] = useState(0);
  const restartApp = (): void => setStarts((count) => count + 1);
  useEffect(() => runClock(), []);

  const reset = useAttempt(async () => {
    if (
      !window.confirm(
        'Erase every member in the dev database, and add the demo again?'
      )
    )
      return;
    await resetDemo();
    sessionStorage.clear();
    localStorage.clear();
    restartApp();
  });

  return (
    <SafeAreaProvider>
      <View style={styles.bench}>
        <iframe
          key={starts}
          title="Repfellow on a phone"
          src={starts === 0 ? window.location.href : '/'}
          style={PHONE}
        />
        <ScrollView style={styles.side} contentContainerStyle={styles.controls}>
          <AppText role="heading" variant="heading">
            Dev panel
          </AppText>
          <LoginPanel onSignedIn={restartApp} />
          <MailPanel />
          <ClockPanel />
          <PillButton
            kind="plain"
            icon="refresh"
            label="Reset the demo"
            busy={reset.busy}
            onPress={reset.run}
          />
        </ScrollView>
      </View>
      <ToastHost />
    </SafeAreaProvider>
  );
}

const PHONE = {
  width: 390,
  height: '100%',
  maxHeight: 844,
  border: `1px solid ${palette.line}`,
  borderRadius: 32,
};

const styles = StyleSheet.create({
  bench: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.md,
    backgroundColor: palette.background,
  },
  side: { flexGrow: 0, width: 340, maxHeight: '100%' },
  controls: { gap: space.md },
});
