import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A full-screen view that makes room for the keyboard. Edge to edge, Android no longer does that itself. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  // The content already clears the home bar, which the keyboard covers.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      {...props}
    />
  );
}
