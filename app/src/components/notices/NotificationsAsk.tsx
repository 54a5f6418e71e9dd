import { type ReactElement, useEffect } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import {
  askForPushes,
  notePushesOffered,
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

interface Props {
  /** On a screen whose main action is another. */
  aside?: boolean;
}

/** Says why notifications help and asks for them, or says why none arrive. It is gone once they do. */
export function NotificationsAsk({ aside }: Props): ReactElement | null {
  const { permission, tokenMissing } = usePushState();
  const refused = permission === 'denied';
  const turnOn = useAttempt(refused ? openPushSettings : askForPushes);
  useEffect(notePushesOffered, []);

  const standing = tokenMissing ? 'tokenMissing' : permission;
  if (!standing || standing === 'granted') return null;

  const { icon, title, text } = STANDINGS[standing];
  return (
    <Panel>
      <Row>
        <Icon {...icon} />
        <AppText variant="strong">{title}</AppText>
      </Row>
      <AppText variant="small" color="muted">
        {text}
      </AppText>
      {!tokenMissing && (
        <PillButton
          kind={refused || aside ? 'plain' : 'main'}
          label={refused ? 'Open phone settings' : 'Turn on notifications'}
          busy={turnOn.busy}
          onPress={turnOn.run}
        />
      )}
    </Panel>
  );
}
