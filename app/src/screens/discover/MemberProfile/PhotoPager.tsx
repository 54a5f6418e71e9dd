import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Photo } from '@repfellow/contract';

import {
  InfoPill,
  RoundButton,
  Row,
  ServerImage,
} from '../../../components/ui';
import { palette, space } from '../../../theme';

interface Props {
  name: string;
  photos: Photo[];
}

export function PhotoPager({ name, photos }: Props): ReactElement {
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [position, setPosition] = useState(0);
  const atGym = photos[position]?.kind === 'gym';

  function showNext(): void {
    pager.current?.scrollTo({ x: ((position + 1) % photos.length) * width });
  }

  return (
    <View
      // A screen behind another may measure zero.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
      style={styles.frame}
    >
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPosition(Math.round(nativeEvent.contentOffset.x / width) || 0)
        }
      >
        {photos.map(({ id, kind, url }) => (
          <ServerImage
            key={id}
            path={url}
            label={kind === 'gym' ? `${name}’s gym` : `Photo of ${name}`}
            style={{ width, height: width }}
          />
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Row style={styles.controls}>
          <InfoPill
            icon={atGym ? 'barbell' : undefined}
            label={`${atGym ? 'Gym · ' : ''}${position + 1} of ${photos.length}`}
          />
          <RoundButton
            icon="chevron-forward"
            label="Next photo"
            onPress={showNext}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, backgroundColor: palette.raised },
  controls: { position: 'absolute', right: space.md, bottom: space.md },
});
