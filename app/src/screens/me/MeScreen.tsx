import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Screen, TabTitle } from '../../components/layout';
import { AudienceRow } from '../../components/profile/AudienceRow';
import { ReadyTodaySwitch } from '../../components/profile/ReadyTodaySwitch';
import { ListRow, Panel, RoundButton } from '../../components/ui';
import { useMe } from '../../store/me';
import { IdentityCard } from './Me/IdentityCard';
import { MatchHint } from './Me/MatchHint';
import { ProfileRows } from './Me/ProfileRows';

export function MeScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { role } = useMe();

  return (
    <Screen
      header={
        <TabTitle
          title="Me"
          action={
            <RoundButton
              icon="settings-outline"
              label="Settings"
              onPress={() => navigate('Settings')}
            />
          }
        />
      }
    >
      <IdentityCard />
      <ReadyTodaySwitch />
      <MatchHint />
      <ProfileRows />
      <Panel rows>
        <AudienceRow />
        <ListRow
          icon="person-add-outline"
          title="Invite a friend"
          onPress={() => navigate('Invite')}
        />
        {role === 'moderator' && (
          <ListRow
            icon="shield-checkmark-outline"
            title="Moderation"
            onPress={() => navigate('Moderation')}
          />
        )}
      </Panel>
    </Screen>
  );
}
