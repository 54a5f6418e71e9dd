import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Portrait } from '../../../components/people/Portrait';
import {
  AppText,
  Column,
  PillButton,
  Row,
  Tappable,
} from '../../../components/ui';
import { useMe } from '../../../store/me';
import { counted, describeSessionsDone } from '../../../utils/words';

export function IdentityCard(): ReactElement {
  const { navigate } = useNavigation();
  const me = useMe();
  const main = me.photos.find(({ kind }) => kind === 'profile');
  const balance = counted(me.points, 'point');

  return (
    <Column gap="md">
      <Row gap="md">
        <Tappable
          aria-label="Change my photo"
          onPress={() => navigate('Photos')}
        >
          <Portrait person={{ avatarUrl: main?.avatarUrl ?? null }} size={80} />
        </Tappable>
        <Column grow gap="xs">
          <AppText variant="heading">{me.displayName}</AppText>
          <AppText variant="small" color="muted">
            {describeSessionsDone(me.sessionsDone)}
          </AppText>
        </Column>
      </Row>
      <Row wrap>
        <PillButton
          grow
          kind="plain"
          icon="trophy-outline"
          label={balance}
          aria-label={`Rewards: ${balance}`}
          onPress={() => navigate('Rewards')}
        />
        <PillButton
          grow
          kind="plain"
          icon="id-card-outline"
          label="View my profile"
          onPress={() => navigate('MemberProfile', { userId: me.id })}
        />
      </Row>
    </Column>
  );
}
