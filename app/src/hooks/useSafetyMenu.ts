import { useNavigation } from '@react-navigation/native';
import type { Person } from '@repfellow/contract';

import { services } from '../services';
import { confirm, type MenuEntry } from '../store/prompts';
import { useAttempt } from './useAttempt';

type Subject = Pick<Person, 'id' | 'displayName' | 'former'>;

/** Gives Report and Block, as entries for the menu of any screen that shows a member. */
export function useSafetyMenu(): (person: Subject) => MenuEntry[] {
  const navigation = useNavigation();
  const block = useAttempt(async (userId: string) => {
    await services().api.block({ userId });
    navigation.navigate('Tabs', undefined, { pop: true });
  });

  async function askToBlock({ id, displayName }: Subject): Promise<void> {
    const agreed = await confirm({
      title: `Block ${displayName}?`,
      body: 'You won’t see each other again, your chat goes, and planned sessions are cancelled. They aren’t told.',
      action: 'Block',
    });
    if (agreed) await block.run(id);
  }

  return (person) => [
    {
      label: 'Report',
      onPress: () =>
        navigation.navigate('Report', {
          userId: person.id,
          displayName: person.displayName,
        }),
    },
    { label: 'Block', kind: 'danger', onPress: () => askToBlock(person) },
  ];
}
