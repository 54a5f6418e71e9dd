import type { ComponentProps, ReactElement } from 'react';

import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import { Row } from './Flex';

interface GroupProps extends ComponentProps<typeof FieldFrame> {
  label: string;
  role?: 'group' | 'radiogroup';
}

export function ChipGroup({
  role = 'group',
  children,
  ...frame
}: GroupProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Row wrap role={role} aria-label={frame.label}>
        {children}
      </Row>
    </FieldFrame>
  );
}

interface SeveralProps<Value extends string> extends Omit<
  GroupProps,
  'children'
> {
  names: Record<Value, string>;
  chosen: Value[];
  most?: number;
  onChange: (chosen: Value[]) => void;
}

/** Values of which several can be ticked. They keep the order of `names`. */
export function SeveralChips<Value extends string>({
  names,
  chosen,
  most = Infinity,
  onChange,
  ...group
}: SeveralProps<Value>): ReactElement {
  const all = Object.keys(names) as Value[];
  const toggle = (tapped: Value): void =>
    onChange(
      all.filter((value) => chosen.includes(value) !== (value === tapped))
    );

  return (
    <ChipGroup {...group}>
      {all.map((value) => (
        <Chip
          key={value}
          label={names[value]}
          selected={chosen.includes(value)}
          disabled={chosen.length >= most && !chosen.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
    </ChipGroup>
  );
}
