import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { isUpcoming, type Session } from '@repfellow/contract';

import { useFromNow } from '../../store/clock';
import { PillButton } from '../ui';
import { useStanding } from './useStanding';

interface Props {
  session: Session;
}

/** For the last week of a series that both agreed to. */
export function RenewButton({ session }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { id, chatId, series, status, partner } = session;
  const agreed = status === 'confirmed' || status === 'completed';
  if (!series || series.week < series.weeks || !agreed || partner.former)
    return null;

  return (
    <PillButton
      kind="plain"
      icon="repeat"
      label={`Renew for ${series.weeks} weeks`}
      onPress={() =>
        navigation.navigate('SessionEditor', {
          chatId,
          repeatOf: id,
          renew: true,
        })
      }
    />
  );
}

export function AgainButton({ session }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { id, chatId, partner } = session;
  const standing = useStanding(session);
  if (useFromNow((now) => isUpcoming(session, now)) || partner.former)
    return null;

  return (
    <PillButton
      kind={standing === 'needs_my_done' ? 'link' : 'main'}
      label="Do it again"
      onPress={() =>
        navigation.navigate('SessionEditor', { chatId, repeatOf: id })
      }
    />
  );
}
