import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { Session } from '@repfellow/contract';

import { useSession } from '../../store/sessions';
import { palette, space } from '../../theme';
import {
  AppText,
  FactLine,
  Panel,
  PillButton,
  Row,
  Spinner,
  Tappable,
} from '../ui';
import { SessionActions, SessionNews } from './SessionActions';
import { SessionTime } from './SessionTime';
import { StandingPill } from './StandingPill';
import { useStanding } from './useStanding';

/** A session in the chat. It stays current, and takes the answer. */
export function ProposalCard({
  sessionId,
}: {
  sessionId: string;
}): ReactElement {
  const { data, isError, refetch } = useSession(sessionId);
  // The key stops a recycled list cell from keeping another session's open sheet.
  if (data) return <LoadedCard key={data.id} session={data} />;

  return (
    <Panel style={styles.card}>
      {isError ? (
        <>
          <FactLine icon="calendar-outline" text="This plan didn’t load" />
          <PillButton kind="link" label="Try again" onPress={refetch} />
        </>
      ) : (
        <Spinner />
      )}
    </Panel>
  );
}

function LoadedCard({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation();
  const { id, workoutType, gym, notes, series } = session;
  // A series has one card, and its answer covers the weeks still ahead.
  if (useStanding(session) === 'not_answered' && series?.nextId)
    return <ProposalCard sessionId={series.nextId} />;

  return (
    <Panel role="group" aria-label={workoutType} style={styles.card}>
      <Tappable
        accessibilityHint="Opens the session"
        onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
        style={styles.facts}
      >
        <Row wrap apart>
          <AppText variant="strong">{workoutType}</AppText>
          <StandingPill session={session} />
        </Row>
        <SessionTime session={session} />
        {gym && <FactLine icon="location-outline" text={gym.name} />}
        {!!notes && (
          <AppText variant="small" color="muted" numberOfLines={3}>
            {notes}
          </AppText>
        )}
      </Tappable>
      <SessionNews session={session} />
      <SessionActions session={session} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: palette.line },
  facts: { gap: space.sm },
});
