import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ChatSummary } from '@repfellow/contract';

import { TopBar } from '../../../components/layout';
import { Portrait } from '../../../components/people/Portrait';
import { ReadyChip } from '../../../components/people/ReadyChip';
import {
  AppText,
  Column,
  RoundButton,
  Row,
  Tappable,
} from '../../../components/ui';
import { useBuddyMenu } from '../../../hooks/useBuddyMenu';
import { usePartnerTyping } from './useTyping';

export function ChatHead({ chat }: { chat: ChatSummary }): ReactElement {
  const { chatId, user, open } = chat;
  const navigation = useNavigation();
  const openMenu = useBuddyMenu();
  const typing = usePartnerTyping(chatId, user.id);

  const person = (
    <Row style={styles.person}>
      <Portrait person={user} size={40} />
      <Column grow>
        <AppText tight role="heading" variant="strong" numberOfLines={1}>
          {user.displayName}
        </AppText>
        <Row>
          {typing ? (
            <AppText tight variant="caption" color="muted">
              typing…
            </AppText>
          ) : (
            open && <ReadyChip until={user.readyTodayUntil} />
          )}
        </Row>
      </Column>
    </Row>
  );

  return (
    <TopBar
      action={
        <RoundButton
          icon="ellipsis-horizontal"
          label="More"
          onPress={() => openMenu(chat)}
        />
      }
    >
      {open ? (
        <Tappable
          accessibilityHint="Opens their profile"
          onPress={() =>
            navigation.navigate('MemberProfile', { userId: user.id })
          }
        >
          {person}
        </Tappable>
      ) : (
        person
      )}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  // As tall with the chip as without, so that typing moves nothing.
  person: { minHeight: 48, gap: 12 },
});
