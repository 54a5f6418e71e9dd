import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Session } from '@repfellow/contract';

import { services } from '../../services';
import { corners, palette, space } from '../../theme';
import { showStart, zoneNote } from '../../utils/sessionTimes';
import { AppText, Column, RoundButton, Row } from '../ui';
import { useSessionChange } from './useSessionChange';
import { useStanding } from './useStanding';

/** The new time that one of the two has suggested for a confirmed session. */
export function PendingMove({
  session,
}: {
  session: Session;
}): ReactElement | null {
  const { id, startAt, pendingMove, partner, timeZone } = session;
  const standing = useStanding(session);
  const takeBack = useSessionChange(() =>
    services().api.moveSession({ id, startAt })
  );
  const mine = standing === 'move_needs_their_answer';
  if (!pendingMove || !(mine || standing === 'move_needs_my_answer'))
    return null;

  const note = zoneNote(pendingMove.startAt, session);
  return (
    <Row style={styles.box}>
      <Column grow>
        <AppText variant="small" color="waiting">
          {mine ? 'You suggested' : `${partner.displayName} suggests`} a new
          time
        </AppText>
        <AppText variant="strong">
          {showStart(pendingMove.startAt, timeZone)}
        </AppText>
        {!!note && (
          <AppText variant="small" color="muted">
            {note}
          </AppText>
        )}
      </Column>
      {mine && (
        <RoundButton
          icon="arrow-undo"
          label="Take back the new time"
          disabled={takeBack.busy}
          onPress={takeBack.run}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.md,
    backgroundColor: palette.waitingTint,
  },
});
