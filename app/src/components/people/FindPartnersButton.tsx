import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { PillButton } from '../ui';

/** The next step of every list that is empty for want of a buddy. */
export function FindPartnersButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <PillButton
      label="Find partners"
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true })
      }
    />
  );
}
