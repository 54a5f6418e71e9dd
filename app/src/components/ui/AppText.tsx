import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors, typography } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  center,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color], flexShrink: 1 },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
