import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { countCharacters } from '@repfellow/contract';

import { space } from '../../theme';
import { AppText } from './AppText';
import { BareInput, type BareInputProps } from './BareInput';
import { fieldBox, FieldFrame } from './FieldFrame';
import { Row } from './Flex';

export interface TextFieldProps extends BareInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Typing past it is allowed, so that pasted text isn't cut. */
  limit?: number;
  trailing?: ReactNode;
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
    <FieldFrame label={hideLabel ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          fieldBox.plain,
          focused && fieldBox.focused,
          !!error && fieldBox.invalid,
        ]}
      >
        <Row>
          <BareInput
            aria-label={label}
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
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  tall: { minHeight: 88, textAlignVertical: 'top' },
  counter: {
    alignSelf: 'flex-end',
    marginHorizontal: space.md,
    marginBottom: space.sm,
  },
});
