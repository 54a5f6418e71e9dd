import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  type View,
} from 'react-native';

import { space } from '../../theme';

/** For a field's label above it, and its counter or error below. */
const MARGIN = space.xl;

interface Props {
  paddingBottom?: number;
  children: ReactNode;
}

/** The scrolling part of a screen or sheet. iOS would leave the focused field behind the footer or the keyboard. */
export function ScrollBody({ paddingBottom, children }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const visible = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      // It doesn't call back for a field of another screen.
      field?.measureLayout(content.current, (_left, top, _width, height) => {
        const showsItsFoot = top + height + MARGIN - visible.current.height;
        const y = Math.min(showsItsFoot, top - MARGIN);
        if (y > visible.current.top) scroll.current?.scrollTo({ y });
      });
    });
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        visible.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        visible.current.height = nativeEvent.layout.height;
      }}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.md },
});
