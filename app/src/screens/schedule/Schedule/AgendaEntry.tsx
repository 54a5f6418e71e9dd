import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { Session } from '@repfellow/contract';

import { Portrait } from '../../../components/people/Portrait';
import {
  SessionActions,
  SessionNews,
} from '../../../components/sessions/SessionActions';
import { StandingPill } from '../../../components/sessions/StandingPill';
import { AppText, Column, Panel, Row, Tappable } from '../../../components/ui';
import { space } from '../../../theme';
import { showTime } from '../../../utils/dates';
import { zoneNote } from '../../../utils/sessionTimes';
import { DayName } from './DayName';
import { EntryPills } from './EntryPills';

interface Props {
  session: Session;
  /** For a list that is not grouped by day. */
  dated?: boolean;
  /** Takes the answer or the Done that the session waits for. */
  answerable?: boolean;
  /** Buttons, at the foot of the card. */
  children?: ReactNode;
}

export function AgendaEntry({
  session,
  dated,
  answerable,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { id, startAt, timeZone, workoutType, partner, gym } = session;
  const note = zoneNote(startAt, session);

  return (
    <Panel role="group" aria-label={workoutType}>
      <Tappable
        accessibilityHint="Opens the session"
        onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
        style={styles.facts}
      >
        {dated && (
          <Row wrap gap="xs" apart>
            <DayName session={session} />
            <StandingPill session={session} />
          </Row>
        )}
        <Row wrap gap="md" style={styles.top}>
          <Column gap="xs">
            <AppText variant="strong">{showTime(startAt, timeZone)}</AppText>
            <AppText variant="small" color="muted">
              {session.durationMin} min
            </AppText>
          </Column>
          <Column gap="xs" roomy>
            <Row wrap gap="xs" apart>
              <AppText variant="strong">{workoutType}</AppText>
              {!dated && <StandingPill session={session} />}
            </Row>
            <Row gap="xs" style={styles.top}>
              <Portrait person={partner} size={20} />
              <AppText variant="small" color="muted" numberOfLines={3}>
                {partner.displayName}
                {gym && ` · ${gym.name}`}
              </AppText>
            </Row>
          </Column>
        </Row>
        {!!note && (
          <AppText variant="small" color="muted">
            {note}
          </AppText>
        )}
        <EntryPills session={session} answerable={answerable} />
      </Tappable>
      {answerable && <SessionNews session={session} />}
      {answerable && <SessionActions session={session} brief />}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
  top: { alignItems: 'flex-start', rowGap: space.xs },
});
