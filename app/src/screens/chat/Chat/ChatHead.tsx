import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ChatSummary } from '@repfellow/contract';

import { TopBar } from '../../../components/layout';
import { Portrait } from '../../../components/people/Portrait';
import {
  AppText,
  Column,
  RoundButton,
  Row,
  Tappable,
} from '../../../components/ui';
import { useBuddyMenu } from '../../../hooks/useBuddyMenu';
import { useIsAhead } from '../../../store/clock';
import { usePartnerTyping } from './useTyping';

export function ChatHead({ chat }: { chat: ChatSummary }): ReactElement {
  const { chatId, user, open } = chat;
  const navigation = useNavigation();
  const openMenu = useBuddyMenu();
  const typing = usePartnerTyping(chatId, user.id);
  const ready = useIsAhead(user.readyTodayUntil) && open;

  const person = (
    <Row style={styles.person}>
      <Portrait person={user} size={40} />
      <Column grow>
        <AppText tight role="heading" variant="strong" numberOfLines={1}>
          {user.displayName}
        </AppText>
        {(typing || ready) && (
          <AppText tight variant="caption" color={typing ? 'muted' : 'good'}>
            {typing ? 'typing…' : 'Ready Today'}
          </AppText>
        )}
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
  // As tall with a second line as without, so that typing moves nothing.
  person: { minHeight: 48, gap: 12 },
});
