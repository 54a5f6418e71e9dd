import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_TEXT_SCALE, typography } from '../../theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in our colours, for inside a box that its owner draws. */
export function BareInput({ style, ...rest }: BareInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_TEXT_SCALE.body}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
