import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../components/layout';
import { NoticeSwitchesPanel } from '../../components/notices/NoticeSwitchesPanel';
import { ListRow, Panel, SectionName } from '../../components/ui';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useSignOut } from '../../hooks/useSignOut';
import type { MemberScreenProps } from '../../navigation/routes';
import { useMe } from '../../store/me';

export function SettingsScreen({
  navigation,
}: MemberScreenProps<'Settings'>): ReactElement {
  const { email, status } = useMe();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  return (
    <Screen header={<TopBar title="Settings" />}>
      <SectionName>Notifications</SectionName>
      <NoticeSwitchesPanel />

      <SectionName>Privacy and safety</SectionName>
      <Panel rows>
        <ListRow
          icon="ban-outline"
          title="Blocked members"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About and your data"
          onPress={() => navigation.navigate('About')}
        />
      </Panel>

      <SectionName>Account</SectionName>
      <Panel rows>
        {status === 'hidden' && (
          <ListRow
            icon="eye-off-outline"
            title="Your profile is hidden"
            detail="It was reported, and stays out of Discover until a moderator restores it. You can still train with your buddies."
          />
        )}
        {!!email && (
          <ListRow icon="mail-outline" title="Email" detail={email} />
        )}
        <ListRow
          icon="log-out-outline"
          title={signOut.busy ? 'Signing out…' : 'Sign out'}
          trailing={null}
          onPress={signOut.run}
        />
        <ListRow
          icon="trash-outline"
          title={deleteAccount.busy ? 'Deleting…' : 'Delete account'}
          trailing={null}
          danger
          onPress={deleteAccount.run}
        />
      </Panel>
    </Screen>
  );
}
