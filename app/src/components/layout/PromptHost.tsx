import type { ReactElement } from 'react';

import { usePrompt } from '../../store/prompts';
import { AppText, Column, PillButton } from '../ui';
import { Sheet } from './Sheet';

/** Draws the question or menu that `ask`, `confirm` or `showMenu` opened. */
export function PromptHost(): ReactElement | null {
  const prompt = usePrompt();
  if (!prompt) return null;

  return (
    <Sheet title={prompt.title} onClose={prompt.answer}>
      {!!prompt.body && <AppText color="muted">{prompt.body}</AppText>}
      <Column gap="sm">
        {prompt.choices.map(({ label, kind = 'plain' }, position) => (
          <PillButton
            key={label}
            label={label}
            kind={kind}
            onPress={() => prompt.answer(position)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
