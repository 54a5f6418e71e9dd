import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { Candidate } from '@repfellow/contract';

import { PagedList } from '../../../components/ui';
import { showFailure, showToast } from '../../../services/toasts';
import { skipMember, undoSkip, useCandidates } from '../../../store/discover';
import {
  toDiscoverQuery,
  useChosenFilters,
} from '../../../store/discoverFilters';
import { noteCardsInView } from '../../../store/discoverPages';
import { CandidateCard } from './CandidateCard';
import { NoMatches } from './NoMatches';

interface Props {
  cityName: string;
  onConnect: (member: Candidate) => void;
}

export function CandidateList({ cityName, onConnect }: Props): ReactElement {
  const navigation = useNavigation();
  const filters = toDiscoverQuery(useChosenFilters());
  const query = useCandidates(filters);

  // A list with cards stays as it is, so that it keeps its place.
  const lookAgainIfEmpty = useEffectEvent(() => {
    if (query.data?.length === 0) void query.refetch();
  });
  useEffect(
    () => navigation.addListener('focus', () => lookAgainIfEmpty()),
    [navigation]
  );

  return (
    <PagedList
      // Other filters are another list, which starts at its top.
      key={JSON.stringify(filters)}
      query={query}
      gap="md"
      keyOf={({ id }) => id}
      onViewableItemsChanged={noteCardsInView}
      renderItem={(member) => (
        <CandidateCard member={member} onSkip={skip} onConnect={onConnect} />
      )}
      empty={<NoMatches cityName={cityName} />}
    />
  );
}

// Not through `useAttempt`, which would drop a skip while another is under way.
function skip(member: Candidate): void {
  skipMember(member.id).then(
    () =>
      showToast({
        tone: 'done',
        text: `Skipped ${member.displayName}.`,
        action: { label: 'Undo', onPress: () => undo(member) },
      }),
    (error: unknown) => showFailure(error, () => skip(member))
  );
}

function undo(member: Candidate): void {
  undoSkip(member.id).catch((error: unknown) =>
    showFailure(error, () => undo(member))
  );
}
