import type { ReactElement } from 'react';

import { Icon, ListRow, Panel, Tappable } from '../ui';

interface Props<Value extends string> {
  label: string;
  options: { value: Value; title: string; detail: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of several, where each needs a line to explain it. */
export function RadioRows<Value extends string>({
  label,
  options,
  value: chosen,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Panel rows role="radiogroup" aria-label={label}>
      {options.map(({ value, title, detail }) => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChange(value)}
        >
          <ListRow
            title={title}
            detail={detail}
            trailing={
              value === chosen ? (
                <Icon name="checkmark-circle" size={24} color="accent" />
              ) : (
                <Icon name="ellipse-outline" size={24} color="muted" />
              )
            }
          />
        </Tappable>
      ))}
    </Panel>
  );
}
