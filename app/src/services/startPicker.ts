import type { ComponentType } from 'react';

export interface StartPickerProps {
  value: Date;
  /** The date and time are shown and entered in this zone. */
  timeZone: string;
  earliest: Date;
  latest: Date;
  onChange: (value: Date) => void;
}

export type StartPickerView = ComponentType<StartPickerProps>;
