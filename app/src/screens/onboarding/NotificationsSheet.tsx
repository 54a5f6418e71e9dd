import { type ReactElement, useState } from 'react';

import { Sheet } from '../../components/layout';
import { NotificationsAsk } from '../../components/notices/NotificationsAsk';
import { PillButton } from '../../components/ui';
import { usePushState } from '../../store/pushes';

/** Asks between the steps and Photos. After a refusal it stays, to say what happens instead. */
export function NotificationsSheet(): ReactElement | null {
  const permission = usePushState((state) => state.permission);
  const [open, setOpen] = useState(permission === 'askable');
  if (!open || permission === 'granted') return null;

  const close = (): void => setOpen(false);
  return (
    <Sheet
      title="Notifications"
      onClose={close}
      footer={<PillButton kind="link" label="Not now" onPress={close} />}
    >
      <NotificationsAsk />
    </Sheet>
  );
}
