import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import {
  AppText,
  Column,
  FieldProblem,
  Icon,
  type IconName,
  Tappable,
} from '../ui';

interface Props {
  label: string;
  icon: IconName;
  placeholder: string;
  chosen: { name: string; where: string } | null;
  hint?: string;
  error?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a search. */
export function PlaceField({
  label,
  icon,
  placeholder,
  chosen,
  hint,
  error,
  disabled,
  onPress,
}: Props): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="strong">{label}</AppText>
      <Tappable
        aria-label={`${label}: ${chosen?.name ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, !!error && styles.invalid]}
      >
        <Icon name={icon} color="accent" />
        <Column grow>
          <AppText color={chosen ? 'text' : 'muted'}>
            {chosen?.name ?? placeholder}
          </AppText>
          {chosen && (
            <AppText variant="small" color="muted">
              {chosen.where}
            </AppText>
          )}
        </Column>
        <Icon name="chevron-forward" color="muted" />
      </Tappable>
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
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
});
