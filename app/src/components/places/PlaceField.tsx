import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import {
  AppText,
  Column,
  fieldBox,
  FieldFrame,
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
    <FieldFrame label={label} hint={hint} error={error}>
      <Tappable
        aria-label={`${label}: ${chosen?.name ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[fieldBox.plain, !!error && fieldBox.invalid, styles.box]}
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
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
