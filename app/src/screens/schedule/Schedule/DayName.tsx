import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import type { Session } from '@repfellow/contract';

import { AppText } from '../../../components/ui';
import { useFromNow } from '../../../store/clock';
import { showDayHeading } from '../../../utils/dates';

export function DayName({
  session: { startAt, timeZone },
  ...rest
}: TextProps & { session: Session }): ReactElement {
  return (
    <AppText variant="small" color="muted" {...rest}>
      {useFromNow((now) => showDayHeading(startAt, now, timeZone))}
    </AppText>
  );
}
