import type { ReactElement, ReactNode } from 'react';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { describeFailure } from '../../utils/failures';
import { FieldProblem, Loadable, PillButton } from '../ui';

interface Props<Place> {
  search: UseInfiniteQueryResult<Place[]>;
  empty: ReactNode;
  children: (places: Place[]) => ReactNode;
}

export function SearchResults<Place>({
  search,
  empty,
  children,
}: Props<Place>): ReactElement {
  return (
    <Loadable query={search}>
      {(places) => (
        <>
          {places.length > 0 ? children(places) : empty}
          {search.isFetchNextPageError && (
            <FieldProblem message={describeFailure(search.error)} />
          )}
          {search.hasNextPage && (
            <PillButton
              kind="link"
              label="Show more"
              busy={search.isFetchingNextPage}
              onPress={search.fetchNextPage}
            />
          )}
        </>
      )}
    </Loadable>
  );
}
