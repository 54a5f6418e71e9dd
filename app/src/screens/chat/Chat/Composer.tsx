import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { CLIENT_EVENTS, countCharacters, LIMITS } from '@repfellow/contract';

import {
  AppText,
  BareInput,
  Chip,
  FieldProblem,
  RoundButton,
  Row,
} from '../../../components/ui';
import { useChatDraft } from '../../../store/chatDrafts';
import { queueMessage } from '../../../store/sendQueue';
import { palette, space, TOUCH_SIZE, typeScale } from '../../../theme';
import { useTypingSignal } from './useTyping';

const COUNTER_FROM = LIMITS.message * 0.9;

export function Composer({ chatId }: { chatId: string }): ReactElement {
  const navigation = useNavigation();
  const [draft, setDraft] = useChatDraft(chatId);
  const signalTyping = useTypingSignal(chatId);
  const length = countCharacters(draft.trim());
  const checked = CLIENT_EVENTS.message.shape.text.safeParse(draft);
  const problem = length > 0 && checked.error?.issues[0]?.message;

  function write(text: string): void {
    setDraft(text);
    signalTyping(text);
  }

  function send(): void {
    if (!checked.success) return;
    queueMessage(chatId, checked.data);
    write('');
  }

  return (
    <>
      <Row wrap apart>
        {problem ? (
          <FieldProblem message={problem} />
        ) : (
          <Chip
            selected
            role="button"
            icon="calendar"
            label="Plan workout"
            onPress={() => navigation.navigate('SessionEditor', { chatId })}
          />
        )}
        {length >= COUNTER_FROM && (
          <AppText tight variant="caption" color={problem ? 'error' : 'muted'}>
            {length} / {LIMITS.message}
          </AppText>
        )}
      </Row>
      <Row style={styles.line}>
        <View style={styles.box}>
          {/* An unseen copy of the draft makes the box grow with it. */}
          <AppText aria-hidden style={[styles.text, styles.copy]}>
            {`${draft} `}
          </AppText>
          <BareInput
            multiline
            aria-label="Message"
            placeholder="Message"
            value={draft}
            onChangeText={write}
            style={[StyleSheet.absoluteFill, styles.text]}
          />
        </View>
        <RoundButton
          accent
          icon="arrow-up"
          label="Send"
          disabled={!checked.success}
          onPress={send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  box: {
    flex: 1,
    maxHeight: TOUCH_SIZE * 2.5,
    overflow: 'hidden',
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  text: {
    ...typeScale.body,
    paddingHorizontal: space.md,
    paddingVertical: (TOUCH_SIZE - typeScale.body.lineHeight) / 2,
    textAlignVertical: 'top',
  },
  copy: { opacity: 0 },
});
