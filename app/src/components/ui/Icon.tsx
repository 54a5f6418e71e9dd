import type { ReactElement } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, palette } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
  );
}
