import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `active`. The latest to mount wins. */
export function useBackButton(onBack: () => void, active = true): void {
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handle()
    );
    return () => subscription.remove();
  }, [active]);
}
