import { create } from 'zustand';

interface Choice {
  label: string;
  kind?: 'main' | 'plain' | 'danger';
}

interface Question<Option extends Choice> {
  title: string;
  body?: string;
  choices: Option[];
}

interface Prompt extends Question<Choice> {
  answer: (position?: number) => void;
}

export interface MenuEntry extends Choice {
  onPress: () => unknown;
}

const useOpenPrompt = create(() => ({
  prompt: null as Prompt | null,
}));

export function usePrompt(): Prompt | null {
  return useOpenPrompt((state) => state.prompt);
}

export function dismissPrompt(): void {
  useOpenPrompt.getState().prompt?.answer();
}

/** Gives the choice that was tapped, or nothing if the sheet was closed. */
export function ask<const Option extends Choice>(
  question: Question<Option>
): Promise<Option | undefined> {
  dismissPrompt();
  return new Promise((resolve) => {
    const answer = (position = -1): void => {
      useOpenPrompt.setState({ prompt: null });
      resolve(question.choices[position]);
    };
    useOpenPrompt.setState({ prompt: { ...question, answer } });
  });
}

interface Confirmation extends Pick<Choice, 'kind'> {
  title: string;
  body?: string;
  action: string;
  dismiss?: string;
}

export async function confirm({
  action,
  kind = 'danger',
  dismiss = 'Not now',
  ...question
}: Confirmation): Promise<boolean> {
  const choice = await ask({
    ...question,
    choices: [{ label: action, kind }, { label: dismiss }],
  });
  return choice?.label === action;
}

export async function showMenu(
  title: string,
  choices: MenuEntry[]
): Promise<void> {
  await (await ask({ title, choices }))?.onPress();
}
