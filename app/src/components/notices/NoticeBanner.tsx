import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { NoticeType } from '@repfellow/contract';

import { type Banner, dismissBanner } from '../../store/banners';
import { space } from '../../theme';
import {
  AppText,
  Column,
  IconDisc,
  type IconName,
  RoundButton,
  Row,
  Tappable,
} from '../ui';

const SHOWN_MS = 4000;
const REMINDER_SHOWN_MS = 8000;

const ICONS: Record<NoticeType, IconName> = {
  request: 'person-add',
  buddy: 'people',
  ready_today: 'flash',
  message: 'chatbubble',
  session: 'calendar',
  reminder: 'alarm',
  mark_done: 'checkmark-done',
};

export function NoticeBanner({
  id,
  type,
  title,
  body,
  open,
}: Banner): ReactElement {
  const spoken = `${title}: ${body}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
    const timer = setTimeout(
      () => dismissBanner(id),
      type === 'reminder' ? REMINDER_SHOWN_MS : SHOWN_MS
    );
    return () => clearTimeout(timer);
  }, [id, type, spoken]);

  return (
    <Row role="status" aria-label="Notification" gap="xs">
      <Tappable aria-label={spoken} onPress={open} style={styles.content}>
        <IconDisc icon={ICONS[type]} />
        <Column grow>
          <AppText tight variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText tight variant="small" color="muted" numberOfLines={2}>
            {body}
          </AppText>
        </Column>
      </Tappable>
      <RoundButton
        icon="close"
        label="Dismiss notification"
        onPress={() => dismissBanner(id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
  },
});
