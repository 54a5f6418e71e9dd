import type { ReactElement } from 'react';

import { ChipGroup } from '../../../components/profile/ChipGroup';
import { Chip } from '../../../components/ui';

interface Props<Value extends string> {
  title: string;
  names: Record<Value, string>;
  chosen: Value[];
  onChange: (chosen: Value[]) => void;
}

/** One filter's values, of which any number can be ticked. */
export function AnyOfChips<Value extends string>({
  title,
  names,
  chosen,
  onChange,
}: Props<Value>): ReactElement {
  const all = Object.keys(names) as Value[];
  const toggle = (tapped: Value): void =>
    onChange(
      all.filter((value) => chosen.includes(value) !== (value === tapped))
    );

  return (
    <ChipGroup label={title}>
      {all.map((value) => (
        <Chip
          key={value}
          label={names[value]}
          selected={chosen.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
    </ChipGroup>
  );
}
