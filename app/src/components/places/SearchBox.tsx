import type { ReactElement } from 'react';
import { LIMITS } from '@repfellow/contract';

import { RoundButton, TextField } from '../ui';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox(props: Props): ReactElement {
  return (
    <TextField
      hideLabel
      autoCorrect={false}
      autoCapitalize="words"
      enterKeyHint="search"
      maxLength={LIMITS.placeQuery}
      trailing={
        props.value !== '' && (
          <RoundButton
            icon="close-circle"
            label="Clear"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
