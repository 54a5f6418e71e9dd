import { useContext, useEffect } from 'react';
import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import type { Notice } from '@repfellow/contract';
import { shallow } from 'zustand/shallow';

import { followNotices } from '../store/banners';
import { dismissPrompt } from '../store/prompts';
import { askForPushesOnce } from '../store/pushes';
import type { MemberRoutes } from './routes';

type Destination = {
  [Name in keyof MemberRoutes]: [Name, MemberRoutes[Name]];
}[keyof MemberRoutes];

function destinationOf({ type, data }: Notice): Destination {
  if (data.sessionId) return ['SessionDetail', { sessionId: data.sessionId }];
  if (data.chatId) return ['Chat', { chatId: data.chatId }];
  return ['Tabs', { screen: type === 'request' ? 'Requests' : 'Buddies' }];
}

function openNotice(
  navigation: NavigationContainerRef<ParamListBase>,
  notice: Notice
): void {
  const [name, params] = destinationOf(notice);
  const front = navigation.getCurrentRoute();
  dismissPrompt();

  if (name === 'Tabs') {
    navigation.dispatch(StackActions.popTo(name, params));
  } else if (front?.name !== name || !shallow(front.params, params)) {
    // On top of the screen in front, which keeps whatever was typed there.
    navigation.dispatch(StackActions.push(name, params));
  }
}

/** Shows notices as banners, and opens the screen of a tapped one. */
export function useOpenNotices(): void {
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(() => void askForPushesOnce(), []);
  useEffect(
    () =>
      navigation && followNotices((notice) => openNotice(navigation, notice)),
    [navigation]
  );
}
