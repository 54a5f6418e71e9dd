import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import type { Photo } from '@repfellow/contract';

import { space } from '../../../theme';
import { InfoPill, ServerImage } from '../../ui';
import { TileFrame } from './TileFrame';

interface Props {
  photo: Photo;
  name: string;
  main: boolean;
  onPress: () => void;
}

/** The picture tells a tap from a drag. The corner button does the same for screen readers and keyboards. */
export function PhotoTile({ photo, name, main, onPress }: Props): ReactElement {
  return (
    <TileFrame
      corner={{ icon: 'pencil', label: `Edit ${name.toLowerCase()}`, onPress }}
    >
      <Sortable.Touchable
        accessible
        role="img"
        aria-label={main ? `${name}, the main one` : name}
        onTap={onPress}
        style={styles.picture}
      >
        <View style={[StyleSheet.absoluteFill, styles.image]}>
          <ServerImage path={photo.cardUrl} style={StyleSheet.absoluteFill} />
        </View>
        {main && <InfoPill label="Main" />}
      </Sortable.Touchable>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  // A browser would start its own drag of the image, which ends ours.
  image: { pointerEvents: 'none' },
  picture: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: space.sm,
  },
});
