import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corners, palette, space } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface RowContent {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of an icon, such as a portrait. */
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
  /** Under the text, such as a pill. */
  children?: ReactNode;
}

function RowBody({
  title,
  detail,
  icon,
  leading,
  trailing,
  danger,
  children,
}: RowContent): ReactElement {
  return (
    <Row style={styles.row}>
      {icon ? (
        <Icon name={icon} color={danger ? 'error' : 'accent'} />
      ) : (
        leading
      )}
      <Column grow>
        <AppText color={danger ? 'error' : 'text'}>{title}</AppText>
        {!!detail && (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        )}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

export function ListRow({
  onPress,
  'aria-label': label,
  ...content
}: RowContent & { onPress?: () => void; 'aria-label'?: string }): ReactElement {
  if (!onPress) return <RowBody {...content} />;
  return (
    <Tappable aria-label={label} onPress={() => onPress()}>
      <RowBody
        trailing={<Icon name="chevron-forward" color="muted" />}
        {...content}
      />
    </Tappable>
  );
}

/** The whole row is the switch, which makes it a large target. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...content
}: RowContent & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowBody
        {...content}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
          </View>
        }
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, gap: 12, paddingVertical: space.sm },
  track: {
    width: 50,
    padding: 3,
    borderRadius: corners.pill,
    backgroundColor: palette.line,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.good },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: corners.pill,
    backgroundColor: palette.muted,
  },
  thumbOn: { backgroundColor: palette.onAccent },
});
