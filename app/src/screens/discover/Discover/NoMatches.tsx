import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { BlankSlate, PillButton } from '../../../components/ui';
import {
  chooseFilters,
  countFilters,
  NO_FILTERS,
  useChosenFilters,
} from '../../../store/discoverFilters';

export function NoMatches({ cityName }: { cityName: string }): ReactElement {
  const navigation = useNavigation();
  const filters = useChosenFilters();
  const { nearby } = filters;
  // Nearby widens the list, so clearing keeps it.
  const narrowed = countFilters({ ...filters, nearby: false }) > 0;

  const steps = [
    narrowed && {
      label: 'Clear filters',
      onPress: () => chooseFilters({ ...NO_FILTERS, nearby }),
    },
    !nearby && {
      label: 'Look nearby',
      onPress: () => chooseFilters({ nearby: true }),
    },
    { label: 'Invite a friend', onPress: () => navigation.navigate('Invite') },
  ].filter((step) => step !== false);
  const where = `${nearby ? 'in or near' : 'in'} ${cityName}`;

  return (
    <BlankSlate
      icon="compass-outline"
      title="No matches yet — widen filters."
      body={
        narrowed
          ? `Nobody ${where} fits all your filters right now.`
          : `There is nobody new ${where} right now. Someone you know could be your next partner.`
      }
    >
      {steps.map((step, position) => (
        <PillButton
          key={step.label}
          kind={position === 0 ? 'main' : 'plain'}
          {...step}
        />
      ))}
    </BlankSlate>
  );
}
