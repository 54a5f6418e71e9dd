import type { ReactElement } from 'react';

import { Column } from '../ui';
import { useSheetShowing } from './sheetStack';

/** Hides the screens from a screen reader while a sheet covers them. */
export function BehindSheets({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    // A collapsable view would give every screen a new native parent each time.
    <Column grow aria-hidden={useSheetShowing()} collapsable={false}>
      {children}
    </Column>
  );
}
