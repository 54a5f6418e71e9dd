import type { ReactElement } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import { services } from '../../services';
import { useIsAhead } from '../../store/clock';
import { rememberMe, useMe } from '../../store/me';
import { Panel, SwitchRow } from '../ui';

/** Turns itself off at the member's midnight, on an open screen too. */
export function ReadyTodaySwitch(): ReactElement {
  const isReady = useIsAhead(useMe().readyTodayUntil);
  const change = useAttempt(async (ready: boolean) =>
    rememberMe(await services().api.setReadyToday({ ready }))
  );

  return (
    <Panel rows>
      <SwitchRow
        icon="flash"
        title="Ready Today"
        detail={
          isReady ? 'On until midnight' : 'Tell buddies you can train today'
        }
        value={isReady}
        disabled={change.busy}
        onChange={change.run}
      />
    </Panel>
  );
}
