import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { OpenRequest, RequestBox } from '@repfellow/contract';

import { Portrait } from '../../../components/people/Portrait';
import { ReadyChip } from '../../../components/people/ReadyChip';
import {
  AppText,
  Column,
  Panel,
  PillButton,
  RoundButton,
  Row,
  Tappable,
} from '../../../components/ui';
import { useRequestAnswers } from '../../../hooks/useRequestAnswers';
import { useSafetyMenu } from '../../../hooks/useSafetyMenu';
import { showMenu } from '../../../store/prompts';
import { corners, palette, space } from '../../../theme';
import { showDay } from '../../../utils/dates';
import { LEVEL_NAMES } from '../../../utils/words';

const BUTTONS = {
  incoming: [
    { answer: 'decline', label: 'Decline', kind: 'plain' },
    { answer: 'accept', label: 'Accept', kind: 'main' },
  ],
  sent: [{ answer: 'withdraw', label: 'Withdraw', kind: 'plain' }],
} as const;

interface Props {
  request: OpenRequest;
  box: RequestBox;
}

export function RequestCard({ request, box }: Props): ReactElement {
  const { user, note, expiresAt } = request;
  const navigation = useNavigation();
  const safetyEntries = useSafetyMenu();
  const answers = useRequestAnswers(request);
  const busy = Object.values(answers).some((answer) => answer.busy);
  const facts = [
    user.level && LEVEL_NAMES[user.level],
    user.sameGym && 'Your gym',
  ];

  const openProfile = (): void =>
    navigation.navigate('MemberProfile', { userId: user.id });

  return (
    <Panel style={styles.card}>
      <Row gap="xs">
        <Tappable onPress={openProfile} style={styles.person}>
          <Portrait person={user} />
          <Column grow>
            <Row wrap style={styles.name}>
              <AppText tight variant="strong" numberOfLines={2}>
                {user.displayName}
              </AppText>
              <ReadyChip until={user.readyTodayUntil} />
            </Row>
            <AppText tight variant="small" color="muted">
              {facts.filter(Boolean).join(' · ')}
            </AppText>
          </Column>
        </Tappable>
        <RoundButton
          icon="ellipsis-horizontal"
          label={`More about ${user.displayName}`}
          onPress={() =>
            showMenu(user.displayName, [
              { label: 'View profile', onPress: openProfile },
              ...safetyEntries(user),
            ])
          }
        />
      </Row>
      {!!note && <AppText style={styles.note}>{note}</AppText>}
      <Row wrap>
        {BUTTONS[box].map(({ answer, ...button }) => (
          <PillButton
            key={answer}
            grow
            disabled={busy}
            busy={answers[answer].busy}
            onPress={answers[answer].run}
            {...button}
          />
        ))}
      </Row>
      <AppText variant="caption" color="muted" center>
        Open until {showDay(expiresAt)}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { rowGap: 2 },
  note: {
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: corners.md,
    backgroundColor: palette.background,
  },
});
