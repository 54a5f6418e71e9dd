import { type ReactElement, useState } from 'react';
import type { City, Gym } from '@repfellow/contract';

import { useGymSearch } from '../../../store/places';
import { AppText, BlankSlate } from '../../ui';
import { metroName } from '../describe';
import { SearchBox } from '../SearchBox';
import { SearchResults } from '../SearchResults';
import { GymChoices } from './GymChoices';

interface Props {
  city: City;
  suggestions: Gym[];
  firstText: string;
  onType: (text: string) => void;
  onPick: (gym: Gym) => void;
}

export function GymSearch({
  city,
  suggestions,
  firstText,
  onType,
  onPick,
}: Props): ReactElement {
  const [typed, setTyped] = useState(firstText);
  const search = useGymSearch(city, typed);
  const searching = typed.trim() !== '';
  const suggested = new Map(
    searching ? [] : suggestions.map((gym) => [gym.id, gym])
  );
  const area = `in and near ${metroName(city)}`;

  function section(title: string, gyms: Gym[]): ReactElement | null {
    if (gyms.length === 0) return null;
    return (
      <>
        <AppText variant="small" color="muted">
          {title}
        </AppText>
        <GymChoices gyms={gyms} onPick={onPick} />
      </>
    );
  }

  return (
    <>
      <SearchBox
        label="Search gyms"
        placeholder="Name, chain or street"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          onType(text);
        }}
      />
      {section('Suggested', [...suggested.values()])}
      <SearchResults
        search={search}
        empty={
          <BlankSlate
            icon="barbell-outline"
            title={searching ? 'No gym by that name' : 'No gyms here yet'}
            body={`Add yours, and everyone ${area} can pick it too.`}
          />
        }
      >
        {(gyms) =>
          section(
            `Gyms ${area}`,
            gyms.filter((gym) => !suggested.has(gym.id))
          )
        }
      </SearchResults>
    </>
  );
}
