import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { Session } from '@repfellow/contract';
import { parseISO } from 'date-fns';

import {
  BlankSlate,
  PillButton,
  Row,
  SectionName,
} from '../../../components/ui';
import { showDayHeading } from '../../../utils/dates';
import { dayOf } from '../../../utils/sessionTimes';
import { AgendaEntry } from './AgendaEntry';

/** Days are YYYY-MM-DD. */
interface Props {
  day: string;
  today: string;
  thisWeek: Session[];
  onClose: () => void;
}

/** The day that was tapped in the week strip. */
export function OneDay({ day, today, thisWeek, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const sessions = thisWeek.filter((session) => dayOf(session) === day);
  const isOver = day < today;

  return (
    <>
      <Row wrap apart>
        <SectionName>
          {showDayHeading(parseISO(day), parseISO(today))}
        </SectionName>
        <PillButton kind="link" label="Show all" onPress={onClose} />
      </Row>
      {sessions.map((session) => (
        <AgendaEntry key={session.id} session={session} answerable />
      ))}
      {sessions.length === 0 && (
        <BlankSlate
          icon="cafe-outline"
          title={isOver ? 'That was a rest day' : 'Nothing planned'}
        />
      )}
      {!isOver && (
        <PillButton
          kind={sessions.length === 0 ? 'main' : 'plain'}
          icon="add"
          label="Plan for this day"
          onPress={() => navigation.navigate('SessionEditor', { day })}
        />
      )}
    </>
  );
}
