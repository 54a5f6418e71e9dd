import type { ReactElement } from 'react';
import type { NoticeSwitches } from '@repfellow/contract';

import { useAttempt } from '../../hooks/useAttempt';
import { setNoticeSwitch, useNoticeSwitches } from '../../store/noticeSwitches';
import { Column, type IconName, Loadable, Panel, SwitchRow } from '../ui';
import { NotificationsAsk } from './NotificationsAsk';

interface NoticeKind {
  name: keyof NoticeSwitches;
  title: string;
  detail: string;
  icon: IconName;
}

const NOTICE_KINDS: NoticeKind[] = [
  {
    name: 'buddies',
    title: 'Buddies',
    detail: 'Requests and Ready Today',
    icon: 'people-outline',
  },
  {
    name: 'messages',
    title: 'Messages',
    detail: 'Chats, plans and cancellations',
    icon: 'chatbubble-outline',
  },
  {
    name: 'reminders',
    title: 'Reminders',
    detail: 'Before and after a session',
    icon: 'alarm-outline',
  },
];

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
