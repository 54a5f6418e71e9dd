import { type ReactElement, useMemo } from 'react';
import { Image, type ImageProps } from 'expo-image';

import { services } from '../../services';
import { palette } from '../../theme';

interface Props extends Pick<
  ImageProps,
  'style' | 'contentFit' | 'contentPosition'
> {
  /** A photo's path on our server. */
  path: string | null;
  /** Leave out where a name stands beside the picture. */
  label?: string;
}

export function ServerImage({
  path,
  label = '',
  style,
  ...rest
}: Props): ReactElement {
  const source = useMemo(
    () => (path ? services().media.sourceOf(path) : null),
    [path]
  );
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessible={!!label}
      alt={label}
      accessibilityLabel={label}
      style={[{ backgroundColor: palette.raised }, style]}
      {...rest}
    />
  );
}
