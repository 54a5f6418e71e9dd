import type { ReactElement } from 'react';
import type { Slot } from '@repfellow/contract';

import { SlotChooser } from './SlotGrid/SlotChooser';
import { SlotSummary } from './SlotGrid/SlotSummary';

interface Props {
  slots: Slot[];
  /** The times that the viewer has too. They are ticked. */
  shared?: Slot[];
  /** Makes the grid editable. */
  onChange?: (slots: Slot[]) => void;
}

/** The week's 21 training times, on a card of their own. */
export function SlotGrid({
  slots,
  shared = [],
  onChange,
}: Props): ReactElement {
  return onChange ? (
    <SlotChooser slots={slots} onChange={onChange} />
  ) : (
    <SlotSummary slots={slots} shared={shared} />
  );
}
