import type { ReactElement } from 'react';
import { POINT_REASONS, POINTS } from '@repfellow/contract';

import { FindPartnersButton } from '../../../components/people/FindPartnersButton';
import { AppText, Column, ListRow, Panel } from '../../../components/ui';
import { REASON_LOOKS } from './reasons';

/** Stands in for an empty history. Someone without points has had no buddy yet. */
export function WaysToEarn(): ReactElement {
  return (
    <Column gap="md">
      <Panel rows>
        {POINT_REASONS.map((reason) => {
          const { terms, ...look } = REASON_LOOKS[reason];
          return (
            <ListRow
              key={reason}
              {...look}
              detail={terms}
              trailing={
                <AppText tight variant="strong">
                  +{POINTS[reason]}
                </AppText>
              }
            />
          );
        })}
      </Panel>
      <FindPartnersButton />
    </Column>
  );
}
