import type { ReactElement } from 'react';
import { isLateCancel, type Session } from '@repfellow/contract';

import { services } from '../../services';
import { serverNow } from '../../store/clock';
import { ask } from '../../store/prompts';
import { showStart } from '../../utils/sessionTimes';
import { PillButton } from '../ui';
import { useSessionChange } from './useSessionChange';

function waysToCancel({
  status,
  series,
}: Session): { label: string; andLater: boolean }[] {
  if (status === 'proposed') {
    const label = series ? 'Cancel all weeks' : 'Cancel proposal';
    // `andLater` holds even if the partner confirms at this moment.
    return [{ label, andLater: true }];
  }
  if (!series || series.week === series.weeks)
    return [{ label: 'Cancel session', andLater: false }];
  return [
    { label: 'Cancel this one', andLater: false },
    { label: 'Cancel this and later', andLater: true },
  ];
}

export function CancelButton({ session }: { session: Session }): ReactElement {
  const { id, workoutType, startAt, timeZone, partner } = session;
  const cancel = useSessionChange((andLater: boolean) =>
    services().api.cancelSession({ id, andLater })
  );

  async function askFirst(): Promise<void> {
    const told = isLateCancel(session, serverNow())
      ? 'is told, and your chat notes the short notice'
      : 'is told at once';
    const choice = await ask({
      title: 'Call it off?',
      body: `${workoutType}, ${showStart(startAt, timeZone)}. ${partner.displayName} ${told}.`,
      choices: [
        ...waysToCancel(session).map((way) => ({
          ...way,
          kind: 'danger' as const,
        })),
        { label: 'Keep it' },
      ],
    });
    if (choice && 'andLater' in choice) await cancel.run(choice.andLater);
  }

  return (
    <PillButton
      grow
      kind="link"
      label="Cancel"
      busy={cancel.busy}
      onPress={askFirst}
    />
  );
}
