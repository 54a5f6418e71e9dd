import { useEffect, useEffectEvent } from 'react';
import { useNavigation } from '@react-navigation/native';
import { isRefusal } from '@repfellow/contract';

import { useAttempt } from '../hooks/useAttempt';
import { services } from '../services';
import { useOnline } from '../store/connection';
import { forgetWaitingInvite, useWaitingInvite } from '../store/invites';

/** Opens the profile behind an invite link, once the member can see it. */
export function useOpenInvites(): void {
  const navigation = useNavigation();
  const { link } = useWaitingInvite();
  const online = useOnline();

  const { run } = useAttempt(async (code: string) => {
    try {
      navigation.navigate(
        'MemberProfile',
        await services().api.openInvite({ code })
      );
      forgetWaitingInvite();
    } catch (error) {
      // After any other failure the link may still be good.
      if (isRefusal(error, 'not_found') || isRefusal(error, 'invalid_input'))
        forgetWaitingInvite();
      throw error;
    }
  });
  const follow = useEffectEvent(run);

  useEffect(() => {
    if (link && online) void follow(link);
  }, [link, online]);
}
