import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { countCharacters } from '@repfellow/contract';

import { colors, radius, spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { FieldProblem } from './FieldProblem';
import { Column, Row } from './Flex';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Typing past it is allowed, so that pasted text isn't cut. */
  limit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const count = countCharacters(input.value?.trim() ?? '');

  return (
    <Column gap="sm">
      {!hideLabel && <AppText variant="strong">{label}</AppText>}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <Row>
          <TextInput
            aria-label={label}
            keyboardAppearance="dark"
            placeholderTextColor={colors.muted}
            selectionColor={colors.accent}
            style={[styles.input, input.multiline && styles.tall, style]}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            {...input}
          />
          {trailing}
        </Row>
        {limit !== undefined && (
          <AppText
            variant="caption"
            color={count > limit ? 'error' : 'muted'}
            style={styles.counter}
          >
            {count} / {limit}
          </AppText>
        )}
      </View>
      <FieldProblem message={error} />
      {!!hint && !error && (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 88, textAlignVertical: 'top' },
  counter: {
    alignSelf: 'flex-end',
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
  },
});
