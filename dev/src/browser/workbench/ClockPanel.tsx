import type { ReactElement } from 'react';
import { AppText, Chip, Panel, Row } from '@repfellow/app/src/components/ui';
import { useAttempt } from '@repfellow/app/src/hooks/useAttempt';
import { serverLink } from '@repfellow/app/src/services/api/link';
import { serverNow, useNow } from '@repfellow/app/src/store/clock';
import { showDay, showTime } from '@repfellow/app/src/utils/dates';
import { Refusal } from '@repfellow/contract';
import { addHours, addMinutes } from 'date-fns';

import { tabVault } from '../vault';
import { api, setClock } from './devCalls';
import { usePolling } from './usePolling';

/** The moments of the next confirmed session of this tab's member. */
async function nextSession(): Promise<{ reminder: Date; end: Date }> {
  const login = await tabVault.read();
  serverLink.setState({ token: login?.token ?? null });
  const session =
    login &&
    (await api.listSessions()).items.find(
      ({ status }) => status === 'confirmed'
    );
  if (!session)
    throw new Refusal('invalid_state', 'Sign in and confirm a session first.');

  const { startAt, durationMin, reminderMin } = session;
  return {
    reminder: addMinutes(startAt, -(reminderMin[login.userId] ?? 0)),
    end: addMinutes(startAt, durationMin),
  };
}

const JUMPS: Record<string, () => Promise<Date>> = {
  '+1 hour': async () => addHours(serverNow(), 1),
  '+1 day': async () => addHours(serverNow(), 24),
  'Real time': async () => new Date(),
  'Next reminder': async () => (await nextSession()).reminder,
  'End of next session': async () => (await nextSession()).end,
};

export function ClockPanel(): ReactElement {
  // Each answer carries the server's time, which another tab may have moved.
  usePolling(api.health);
  const now = useNow();
  const jump = useAttempt(async (target: () => Promise<Date>) => {
    await setClock(await target());
    await api.health();
  });

  return (
    <Panel>
      <Row>
        <AppText variant="strong" grow>
          Clock
        </AppText>
        <AppText color="muted">
          {showDay(now)}, {showTime(now)}
        </AppText>
      </Row>
      <Row wrap>
        {Object.entries(JUMPS).map(([label, target]) => (
          <Chip
            key={label}
            role="button"
            label={label}
            disabled={jump.busy}
            onPress={() => jump.run(target)}
          />
        ))}
      </Row>
    </Panel>
  );
}
