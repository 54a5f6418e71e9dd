import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { Candidate } from '@repfellow/contract';

import { Screen, TabTitle } from '../../components/layout';
import { metroName } from '../../components/places/describe';
import { RoundButton } from '../../components/ui';
import { countFilters, useChosenFilters } from '../../store/discoverFilters';
import { useMe } from '../../store/me';
import { ConnectSheet } from './ConnectSheet';
import { CandidateList } from './Discover/CandidateList';
import { FilterSheet } from './Discover/FilterSheet';
import { QuickFilters } from './Discover/QuickFilters';

export function DiscoverScreen(): ReactElement {
  const navigation = useNavigation();
  const { city, gym } = useMe();
  const filters = useChosenFilters();
  const [filtering, setFiltering] = useState(false);
  const [connecting, setConnecting] = useState<Candidate | null>(null);
  const cityName = city ? metroName(city) : '';
  const active = countFilters(filters);

  return (
    <Screen
      scroll={false}
      header={
        <TabTitle
          title="Discover"
          subtitle={`Best matches ${filters.nearby ? 'around' : 'in'} ${cityName}`}
          action={
            <>
              <RoundButton
                icon="share-social-outline"
                label="Invite"
                onPress={() => navigation.navigate('Invite')}
              />
              <RoundButton
                icon="options-outline"
                label={active > 0 ? `Filters, ${active} active` : 'Filters'}
                count={active}
                onPress={() => setFiltering(true)}
              />
            </>
          }
        />
      }
    >
      <QuickFilters myGym={gym} />
      <CandidateList cityName={cityName} onConnect={setConnecting} />
      {filtering && city && (
        <FilterSheet
          city={city}
          myGym={gym}
          onClose={() => setFiltering(false)}
        />
      )}
      {connecting && (
        <ConnectSheet member={connecting} onClose={() => setConnecting(null)} />
      )}
    </Screen>
  );
}
