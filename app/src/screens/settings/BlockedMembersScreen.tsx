import type { ReactElement } from 'react';
import type { BlockedMember } from '@repfellow/contract';

import { Screen, TopBar } from '../../components/layout';
import {
  AppText,
  BlankSlate,
  Column,
  PagedList,
  Panel,
  PillButton,
  Row,
} from '../../components/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { services } from '../../services';
import { confirm } from '../../store/prompts';
import { refreshLists } from '../../store/queries';
import { useBlockedMembers } from '../../store/safety';
import { showMoment } from '../../utils/dates';

export function BlockedMembersScreen(): ReactElement {
  const unblock = useAttempt(async (userId: string) => {
    await services().api.unblock({ userId });
    await refreshLists('blocks');
  });

  async function askToUnblock({
    id,
    displayName,
  }: BlockedMember): Promise<void> {
    const agreed = await confirm({
      title: `Unblock ${displayName}?`,
      body: 'You may see each other in Discover again. You won’t be buddies unless you connect again.',
      action: 'Unblock',
      kind: 'main',
    });
    if (agreed) await unblock.run(id);
  }

  return (
    <Screen header={<TopBar title="Blocked members" />} scroll={false}>
      <PagedList
        query={useBlockedMembers()}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <Panel>
            <Row wrap>
              <Column roomy>
                <AppText>{member.displayName}</AppText>
                <AppText variant="small" color="muted">
                  Blocked{' '}
                  {showMoment(member.blockedAt, { dateStyle: 'medium' })}
                </AppText>
              </Column>
              <PillButton
                kind="link"
                label="Unblock"
                aria-label={`Unblock ${member.displayName}`}
                onPress={() => askToUnblock(member)}
              />
            </Row>
          </Panel>
        )}
        empty={
          <BlankSlate
            icon="ban-outline"
            title="You haven’t blocked anyone"
            body="To block someone, open the menu on their profile, request or chat."
          />
        }
      />
    </Screen>
  );
}
