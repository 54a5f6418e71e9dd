import { useNavigation } from '@react-navigation/native';
import type { Person } from '@repfellow/contract';

import { confirm, type MenuEntry } from '../store/prompts';
import { BLOCK_EFFECTS, useBlock } from './useBlock';

/**
 * Gives Report and Block, as entries for the menu of any screen that shows a
 * member. `inviteCode` is for a profile that was opened by one.
 */
export function useSafetyMenu(
  inviteCode?: string
): (person: Pick<Person, 'id' | 'displayName'>) => MenuEntry[] {
  const navigation = useNavigation();
  const block = useBlock();

  return ({ id: userId, displayName }) => {
    const subject = { userId, displayName, inviteCode };

    async function askToBlock(): Promise<void> {
      const agreed = await confirm({
        title: `Block ${displayName}?`,
        body: BLOCK_EFFECTS,
        action: 'Block',
      });
      if (agreed) await block.run(subject);
    }

    return [
      {
        label: 'Report',
        onPress: () => navigation.navigate('Report', subject),
      },
      { label: 'Block', kind: 'danger', onPress: askToBlock },
    ];
  };
}
