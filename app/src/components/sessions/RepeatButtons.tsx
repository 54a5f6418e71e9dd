import type { ComponentProps, ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { isUpcoming, type Session } from '@repfellow/contract';

import { useChatSummary } from '../../store/buddies';
import { useFromNow } from '../../store/clock';
import { PillButton } from '../ui';
import { useStanding } from './useStanding';

interface Props {
  session: Session;
}

/** For the last week of a series that both agreed to. */
export function RenewButton({ session }: Props): ReactElement | null {
  const { series, status } = session;
  const agreed = status === 'confirmed' || status === 'completed';
  if (!series || series.week < series.weeks || !agreed) return null;

  return (
    <RepeatButton
      renew
      session={session}
      kind="plain"
      icon="repeat"
      label={`Renew for ${series.weeks} weeks`}
    />
  );
}

export function AgainButton({ session }: Props): ReactElement | null {
  const standing = useStanding(session);
  if (useFromNow((now) => isUpcoming(session, now))) return null;

  return (
    <RepeatButton
      session={session}
      kind={standing === 'needs_my_done' ? 'link' : 'main'}
      label="Do it again"
    />
  );
}

type Look = Omit<ComponentProps<typeof PillButton>, 'onPress'>;

/** Opens the editor filled in, as long as the two are buddies. */
function RepeatButton({
  session: { id, chatId },
  renew,
  ...look
}: Props & Look & { renew?: boolean }): ReactElement | null {
  const navigation = useNavigation();
  if (!useChatSummary(chatId)?.open) return null;

  return (
    <PillButton
      {...look}
      onPress={() =>
        navigation.navigate('SessionEditor', { chatId, repeatOf: id, renew })
      }
    />
  );
}
