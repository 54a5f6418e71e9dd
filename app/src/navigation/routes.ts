import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Discover: undefined;
  Requests: undefined;
  Buddies: undefined;
  Schedule: undefined;
  Me: undefined;
};

export type MemberRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MemberProfile: { userId: string; inviteCode?: string };
  Invite: undefined;
  Chat: { chatId: string };
  /** Without a chat it asks which buddy. `repeatOf` fills it in from that session. */
  SessionEditor: {
    chatId?: string;
    today?: boolean;
    /** YYYY-MM-DD. */
    day?: string;
    repeatOf?: string;
    renew?: boolean;
  };
  SessionDetail: { sessionId: string };
  ProfileEditor: { step: 1 | 2 | 3 | 4 };
  Photos: undefined;
  Rewards: undefined;
  Settings: undefined;
  BlockedMembers: undefined;
  About: undefined;
  Report: { userId: string; displayName: string; inviteCode?: string };
  Moderation: undefined;
  ReportReview: { reportId: string };
};

export type MemberScreenProps<Name extends keyof MemberRoutes> =
  NativeStackScreenProps<MemberRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends MemberRoutes {}
  }
}
