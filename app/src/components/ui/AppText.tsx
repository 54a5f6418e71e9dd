import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  type ColorName,
  MAX_TEXT_SCALE,
  palette,
  TIGHT_TEXT_SCALE,
  typeScale,
} from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  center?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
  /** Grows less with the phone's text size. */
  tight?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  center,
  grow,
  tight,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={tight ? TIGHT_TEXT_SCALE : MAX_TEXT_SCALE[variant]}
      style={[
        typeScale[variant],
        { color: palette[color], flexShrink: 1, minWidth: 0 },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

export function SectionName(props: TextProps): ReactElement {
  return <AppText role="heading" variant="strong" {...props} />;
}
