import type { ReactElement } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import {
  askForPushes,
  openPushSettings,
  usePushState,
} from '../../store/pushes';
import { AppText, Icon, Panel, PillButton, Row } from '../ui';

const IN_APP_ONLY =
  'Reminders and messages show as a banner, only while Repfellow is open.';

const STANDINGS = {
  askable: {
    icon: { name: 'notifications-outline', color: 'accent' },
    title: 'Never miss a session',
    text: 'Get a reminder before you train, and hear at once when a buddy writes or a plan changes.',
  },
  granted: {
    icon: { name: 'checkmark-circle', color: 'good' },
    title: 'Notifications are on',
    text: 'Choose which ones you get in Settings.',
  },
  denied: {
    icon: { name: 'notifications-off-outline', color: 'waiting' },
    title: 'Notifications are off on this phone',
    text: IN_APP_ONLY,
  },
  tokenMissing: {
    icon: { name: 'notifications-off-outline', color: 'waiting' },
    title: 'Notifications can’t reach this phone',
    text: IN_APP_ONLY,
  },
} as const;

/** Says why notifications help, asks for them, and then shows how they stand. */
export function NotificationsAsk(): ReactElement | null {
  const { permission, tokenMissing } = usePushState();
  const refused = permission === 'denied';
  const turnOn = useAttempt(refused ? openPushSettings : askForPushes);
  if (!permission) return null;

  const { icon, title, text } =
    STANDINGS[tokenMissing ? 'tokenMissing' : permission];
  return (
    <Panel>
      <Row>
        <Icon {...icon} />
        <AppText variant="strong">{title}</AppText>
      </Row>
      <AppText variant="small" color="muted">
        {text}
      </AppText>
      {permission !== 'granted' && (
        <PillButton
          kind="plain"
          label={refused ? 'Open phone settings' : 'Turn on notifications'}
          busy={turnOn.busy}
          onPress={turnOn.run}
        />
      )}
    </Panel>
  );
}
