import { type ReactElement, useState } from 'react';
import { latestStart, startProblem } from '@repfellow/contract';

import { services } from '../../services';
import { serverNow, useFromNow } from '../../store/clock';
import { type Place, showStart, zoneNote } from '../../utils/sessionTimes';
import { Sheet } from '../layout';
import { AppText, FieldProblem, PillButton } from '../ui';
import { SuggestedStarts } from './SuggestedStarts';

interface Props {
  title: string;
  intro?: string;
  /** The button reads this and the chosen start. */
  verb: string;
  initial: string;
  /** Keeps the button off until the start is another than `initial`. */
  mustChange?: boolean;
  place: Place;
  suggestions?: string[];
  busy?: boolean;
  onPick: (startAt: string) => void;
  onClose: () => void;
}

/** Picks a date and time in the session's zone. */
export function StartSheet({
  title,
  intro,
  verb,
  initial,
  mustChange,
  place,
  suggestions = [],
  busy,
  onPick,
  onClose,
}: Props): ReactElement {
  const { StartPicker } = services();
  const [openedAt] = useState(serverNow);
  const [startAt, setStartAt] = useState(initial);
  const problem = useFromNow((now) => startProblem(startAt, now) ?? '');
  const note = zoneNote(startAt, place);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {!!note && (
            <AppText tight variant="small" color="muted" center>
              {note}
            </AppText>
          )}
          <FieldProblem message={problem} />
          <PillButton
            label={`${verb} ${showStart(startAt, place.timeZone)}`}
            busy={busy}
            disabled={!!problem || (mustChange && startAt === initial)}
            onPress={() => onPick(startAt)}
          />
        </>
      }
    >
      {!!intro && <AppText color="muted">{intro}</AppText>}
      <SuggestedStarts
        starts={suggestions}
        timeZone={place.timeZone}
        value={startAt}
        onChange={setStartAt}
      />
      <StartPicker
        value={new Date(startAt)}
        timeZone={place.timeZone}
        earliest={openedAt}
        latest={latestStart(openedAt)}
        onChange={(picked) => setStartAt(picked.toISOString())}
      />
    </Sheet>
  );
}
