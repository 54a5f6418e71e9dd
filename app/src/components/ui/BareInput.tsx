import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_TEXT_SCALE, palette, typeScale } from '../../theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in our colours, for inside a box that its owner draws. */
export function BareInput({ style, ...rest }: BareInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_TEXT_SCALE.body}
      placeholderTextColor={palette.muted}
      selectionColor={palette.accent}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
