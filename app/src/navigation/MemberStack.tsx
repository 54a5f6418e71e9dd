import type { ReactElement } from 'react';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ChatScreen } from '../screens/chat/ChatScreen';
import { InviteScreen } from '../screens/discover/InviteScreen';
import { MemberProfileScreen } from '../screens/discover/MemberProfileScreen';
import { PhotosScreen } from '../screens/me/PhotosScreen';
import { ProfileEditorScreen } from '../screens/me/ProfileEditorScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import { ModerationScreen } from '../screens/safety/ModerationScreen';
import { ReportReviewScreen } from '../screens/safety/ReportReviewScreen';
import { ReportScreen } from '../screens/safety/ReportScreen';
import { SessionDetailScreen } from '../screens/schedule/SessionDetailScreen';
import { SessionEditorScreen } from '../screens/schedule/SessionEditorScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { BlockedMembersScreen } from '../screens/settings/BlockedMembersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MemberTabs } from './MemberTabs';
import type { MemberRoutes } from './routes';
import { useOpenInvites } from './useOpenInvites';
import { useOpenNotices } from './useOpenNotices';

const Stack = createNativeStackNavigator<MemberRoutes>();

export function MemberStack(): ReactElement {
  useOpenInvites();
  useOpenNotices();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MemberTabs} />
      <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="Photos" component={PhotosScreen} />
      <Stack.Screen name="Rewards" component={RewardsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />
      <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
      <Stack.Screen
        name="Report"
        component={ReportScreen}
        options={{
          presentation: 'containedTransparentModal',
          animation: 'none',
        }}
      />
    </Stack.Navigator>
  );
}
