import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { LIMITS } from '@repfellow/contract';

import { BoundTextField, RoundButton } from '../../components/ui';
import { MAX_TEXT_SCALE, space, typeScale } from '../../theme';

type Props<Values extends FieldValues, Parsed> = Omit<
  ComponentProps<typeof BoundTextField<Values, Parsed>>,
  'label'
>;

export function EmailField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>
): ReactElement {
  return (
    <BoundTextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      // Lets iOS save and offer the address together with its password.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Parsed>({
  choosing,
  ...props
}: Props<Values, Parsed> & {
  label: string;
  choosing?: boolean;
}): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <BoundTextField
      secureTextEntry={!shown}
      autoComplete={choosing ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      hint={
        choosing ? `At least ${LIMITS.password.min} characters.` : undefined
      }
      trailing={
        <RoundButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide password' : 'Show password'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>
): ReactElement {
  return (
    <BoundTextField
      label="Code"
      hint={`Six digits. It works for ${LIMITS.codeMinutes} minutes.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      maxFontSizeMultiplier={MAX_TEXT_SCALE.title}
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typeScale.title.fontSize,
    letterSpacing: space.sm,
    textAlign: 'center',
  },
});
