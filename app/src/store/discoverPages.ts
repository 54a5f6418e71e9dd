// After a long scroll, fetching every loaded page again would take a call for
// each. So a refresh fetches the first page, which is the one that gets saved,
// and those around the card in view. The others wait until they come near it.
import type { Candidate, DiscoverFilters, Page } from '@repfellow/contract';
import type { InfiniteData } from '@tanstack/react-query';

import { services } from '../services';
import { queryClient } from './queries';

type CardPage = Page<Candidate & { askedAt: number }> & { outdated?: true };

const SHOWN_LIST = { queryKey: ['discover'], type: 'active' } as const;

let idInView: string | undefined;

/** All of them, where none holds the card in view. */
function nearView(pages: CardPage[]): CardPage[] {
  const at = pages.findIndex(({ items }) =>
    items.some(({ id }) => id === idInView)
  );
  return pages.filter((_, index) => at < 0 || Math.abs(index - at) <= 1);
}

export async function loadCardPage(
  filters: DiscoverFilters,
  cursor: string | undefined,
  index: number
): Promise<CardPage> {
  const { pages = [] } =
    queryClient.getQueryData<InfiniteData<CardPage>>(['discover', filters]) ??
    {};
  const held = pages[index];
  if (held && index > 0 && !nearView(pages).includes(held))
    return { ...held, outdated: true };

  const askedAt = Date.now();
  const page = await services().api.discover({ ...filters, cursor });
  // Only the last list is kept: an older one may hold someone since blocked.
  queryClient.removeQueries({ queryKey: ['discover'], type: 'inactive' });
  return { ...page, items: page.items.map((card) => ({ ...card, askedAt })) };
}

/** For the list's `onViewableItemsChanged`. */
export function noteCardsInView({
  viewableItems: [first],
}: {
  viewableItems: { key: string }[];
}): void {
  if (!first) return;
  idInView = first.key;
  const isDue = queryClient
    .getQueriesData<InfiniteData<CardPage>>(SHOWN_LIST)
    .flatMap(([, list]) => nearView(list?.pages ?? []))
    .some((page) => page.outdated);
  if (isDue)
    void queryClient.refetchQueries(SHOWN_LIST, { cancelRefetch: false });
}
