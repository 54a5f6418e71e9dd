import {
  type BlockedMember,
  type ChatSummary,
  type Gym,
  type Me,
  type MemberProfile,
  type Message,
  type ModerationStep,
  type NoticeSwitches,
  type OpenRequest,
  type ParsedInput,
  type PointEntry,
  Refusal,
  type ReportFile,
  type RouteName,
  type RouteOutput,
  type Session,
} from '@repfellow/contract';

import { SAMPLE_ME } from '../samples';

export type Answers = {
  [Name in RouteName]: (
    input: ParsedInput<Name>
  ) => RouteOutput<Name> extends Record<string, never>
    ? unknown
    : RouteOutput<Name> | Promise<RouteOutput<Name>>;
};

/** All that one member can see. A test fills in the other people. */
export interface Records {
  me: Me;
  switches: NoticeSwitches;
  gyms: Gym[];
  members: MemberProfile[];
  skipped: Set<string>;
  requests: Record<'incoming' | 'sent', Map<string, OpenRequest>>;
  chats: ChatSummary[];
  messages: Message[];
  sessions: Session[];
  points: PointEntry[];
  blocks: Map<string, BlockedMember>;
  reports: ReportFile[];
  restrictions: Map<string, ModerationStep>;
}

export function emptyRecords(): Records {
  return {
    me: { ...SAMPLE_ME },
    switches: { buddies: true, messages: true, reminders: true },
    gyms: [],
    members: [],
    skipped: new Set(),
    requests: { incoming: new Map(), sent: new Map() },
    chats: [],
    messages: [],
    sessions: [],
    points: [],
    blocks: new Map(),
    reports: [],
    restrictions: new Map(),
  };
}

export function found<Item>(item: Item | undefined): Item {
  if (!item) throw new Refusal('not_found', 'This isn’t available.');
  return item;
}

export function byId<Item extends { id: string }>(
  items: Item[],
  id: string
): Item {
  return found(items.find((item) => item.id === id));
}
