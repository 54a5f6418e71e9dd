import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corners, palette, space } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

const TONES = {
  plain: { fill: 'raised', ink: 'text' },
  tint: { fill: 'tint', ink: 'onTint' },
  good: { fill: 'goodTint', ink: 'good' },
  ready: { fill: 'good', ink: 'onAccent' },
  waiting: { fill: 'waitingTint', ink: 'waiting' },
  error: { fill: 'errorTint', ink: 'error' },
} as const;

export type PillTone = keyof typeof TONES;

interface Props {
  label: string;
  tone?: PillTone;
  icon?: IconName;
}

export function InfoPill({ label, tone = 'plain', icon }: Props): ReactElement {
  const { fill, ink } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: palette[fill] }]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <AppText variant="badge" color={ink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corners.lg,
  },
});
