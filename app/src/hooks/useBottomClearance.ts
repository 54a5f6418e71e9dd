import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';

import { space } from '../theme';

/** The space that keeps content clear of the tab bar or the home bar. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? bottom) + space.md;
}
