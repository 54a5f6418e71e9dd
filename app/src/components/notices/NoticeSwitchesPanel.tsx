import type { ReactElement } from 'react';

import { useAttempt } from '../../hooks/useAttempt';
import { setNoticeSwitch, useNoticeSwitches } from '../../store/noticeSwitches';
import { Column, Loadable, Panel, SwitchRow } from '../ui';
import { NOTICE_KINDS, type NoticeKind } from './noticeKinds';
import { NotificationsAsk } from './NotificationsAsk';

export function NoticeSwitchesPanel(): ReactElement {
  const query = useNoticeSwitches();

  return (
    <Column gap="sm">
      <NotificationsAsk aside />
      <Panel rows>
        <Loadable query={query}>
          {(switches) =>
            NOTICE_KINDS.map((kind) => (
              <KindSwitch key={kind.name} {...kind} on={switches[kind.name]} />
            ))
          }
        </Loadable>
      </Panel>
    </Column>
  );
}

function KindSwitch({
  name,
  on,
  ...content
}: NoticeKind & { on: boolean }): ReactElement {
  const change = useAttempt((value: boolean) => setNoticeSwitch(name, value));
  return (
    <SwitchRow
      {...content}
      value={on}
      disabled={change.busy}
      onChange={change.run}
    />
  );
}
