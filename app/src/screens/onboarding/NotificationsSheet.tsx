import type { ReactElement } from 'react';

import { Sheet } from '../../components/layout';
import { NotificationsAsk } from '../../components/notices/NotificationsAsk';
import { PillButton } from '../../components/ui';
import { putOffPushes, usePushesPutOff } from '../../store/onboarding';
import { usePushState } from '../../store/pushes';

/** Asks between the steps and Photos. After a refusal it stays, to say what happens instead. */
export function NotificationsSheet(): ReactElement | null {
  const permission = usePushState((state) => state.permission);
  const putOff = usePushesPutOff();
  if (putOff || !permission || permission === 'granted') return null;

  return (
    <Sheet
      title="Notifications"
      onClose={putOffPushes}
      footer={<PillButton kind="link" label="Not now" onPress={putOffPushes} />}
    >
      <NotificationsAsk />
    </Sheet>
  );
}
