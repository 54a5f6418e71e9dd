import { type ReactElement, useState } from 'react';
import type { City } from '@repfellow/contract';

import { useCitySearch } from '../../store/places';
import { AppText, BlankSlate, ListRow, Panel } from '../ui';
import { whereCityIs } from './describe';
import { SearchBox } from './SearchBox';
import { SearchResults } from './SearchResults';

export function CitySearch({
  onPick,
}: {
  onPick: (city: City) => void;
}): ReactElement {
  const [typed, setTyped] = useState('');
  const search = useCitySearch(typed);

  return (
    <>
      <SearchBox
        autoFocus
        label="Search cities"
        placeholder="City, town or district"
        value={typed}
        onChangeText={setTyped}
      />
      {typed.trim() === '' ? (
        <BlankSlate
          icon="location-outline"
          title="Where do you train?"
          body="Type the first letters. Repfellow never reads your phone’s location."
        />
      ) : (
        <SearchResults
          search={search}
          empty={
            <BlankSlate
              icon="search-outline"
              title="No place by that name"
              body="Check the spelling, or pick the nearest town. Villages aren’t listed."
            />
          }
        >
          {(cities) => (
            <Panel rows>
              {cities.map((city) => (
                <ListRow
                  key={city.id}
                  icon="location-outline"
                  title={
                    city.partOf ? `${city.name}, ${city.partOf}` : city.name
                  }
                  detail={whereCityIs(city)}
                  onPress={() => onPick(city)}
                />
              ))}
            </Panel>
          )}
        </SearchResults>
      )}
      <AppText variant="caption" color="muted" center>
        Places from GeoNames, CC BY 4.0
      </AppText>
    </>
  );
}
