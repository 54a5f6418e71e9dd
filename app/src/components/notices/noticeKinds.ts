import type { NoticeSwitches } from '@repfellow/contract';

import type { IconName } from '../ui';

export interface NoticeKind {
  name: keyof NoticeSwitches;
  title: string;
  detail: string;
  icon: IconName;
}

export const NOTICE_KINDS: NoticeKind[] = [
  {
    name: 'buddies',
    title: 'Buddies',
    detail: 'Requests, new buddies and Ready Today',
    icon: 'people-outline',
  },
  {
    name: 'messages',
    title: 'Messages',
    detail: 'Chats, proposals and changes of plan',
    icon: 'chatbubble-outline',
  },
  {
    name: 'reminders',
    title: 'Reminders',
    detail: 'Before a session, and to mark it Done',
    icon: 'alarm-outline',
  },
];
