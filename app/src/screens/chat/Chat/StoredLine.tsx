import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Message } from '@repfellow/contract';

import { ProposalCard } from '../../../components/sessions/ProposalCard';
import { AppText, Column, Icon, Row } from '../../../components/ui';
import { useFromNow } from '../../../store/clock';
import { corners, palette, space } from '../../../theme';
import { showDayHeading } from '../../../utils/dates';
import type { LineFacts } from './lines';
import { Speech } from './Speech';

interface Props extends LineFacts {
  message: Message;
}

export const StoredLine = memo(function StoredLine(props: Props): ReactElement {
  return (
    <>
      {props.startsDay && <DayMark day={props.message.sentAt} />}
      <Content {...props} />
    </>
  );
});

function DayMark({ day }: { day: string }): ReactElement {
  return (
    <AppText variant="caption" color="muted" center style={styles.day}>
      {useFromNow((now) => showDayHeading(day, now))}
    </AppText>
  );
}

function Content({ message, speaker, caption }: Props): ReactElement {
  const { type, text, sessionId } = message;
  const side = speaker ? styles.theirs : styles.mine;
  const footnote = !!caption && (
    <AppText variant="caption" color="muted" style={side}>
      {caption}
    </AppText>
  );

  if (type === 'system')
    return (
      <Row style={styles.system}>
        <Icon name="information-circle-outline" size={16} color="muted" />
        <AppText variant="small" color="muted">
          {text}
        </AppText>
      </Row>
    );
  if (type === 'session_card' && sessionId)
    return (
      <Column gap="xs" style={[styles.card, side]}>
        <ProposalCard sessionId={sessionId} />
        {footnote}
      </Column>
    );
  return (
    <Speech text={text} speaker={speaker}>
      {footnote}
    </Speech>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.sm, paddingBottom: 12 },
  mine: { alignSelf: 'flex-end' },
  theirs: { alignSelf: 'flex-start' },
  card: { width: '85%' },
  system: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: corners.md,
    backgroundColor: palette.card,
  },
});
