import type { ReactElement } from 'react';

import { Screen, TopBar } from '../../../components/layout';
import { FindPartnersButton } from '../../../components/people/FindPartnersButton';
import { Portrait } from '../../../components/people/Portrait';
import { ReadyChip } from '../../../components/people/ReadyChip';
import {
  BlankSlate,
  ListRow,
  PagedList,
  Panel,
  Row,
} from '../../../components/ui';
import { useBuddies } from '../../../store/buddies';

export function BuddyChoice({
  onPick,
}: {
  onPick: (chatId: string) => void;
}): ReactElement {
  return (
    <Screen scroll={false} header={<TopBar title="Who will you train with?" />}>
      <PagedList
        query={useBuddies()}
        keyOf={({ chatId }) => chatId}
        renderItem={({ chatId, user }) => (
          <Panel rows>
            <ListRow
              title={user.displayName}
              leading={<Portrait person={user} size={44} />}
              onPress={() => onPick(chatId)}
            >
              <Row>
                <ReadyChip until={user.readyTodayUntil} />
              </Row>
            </ListRow>
          </Panel>
        )}
        empty={
          <BlankSlate
            icon="people-outline"
            title="First, a buddy"
            body="Once someone accepts your request, you can plan workouts together."
          >
            <FindPartnersButton />
          </BlankSlate>
        }
      />
    </Screen>
  );
}
