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

const useOverlays = create(() => ({
  prompt: null as Prompt | null,
  openSheets: 0,
}));

export function usePrompt(): Prompt | null {
  return useOverlays((state) => state.prompt);
}

export function dismissPrompt(): void {
  useOverlays.getState().prompt?.answer();
}

/** Gives the choice that was tapped, or nothing if the sheet was closed. */
export function ask<const Option extends Choice>(
  question: Question<Option>
): Promise<Option | undefined> {
  dismissPrompt();
  return new Promise((resolve) => {
    const answer = (position = -1): void => {
      useOverlays.setState({ prompt: null });
      resolve(question.choices[position]);
    };
    useOverlays.setState({ prompt: { ...question, answer } });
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

/** Hides the screen from screen readers until the returned function is called. */
export function coverScreen(): () => void {
  const count = (step: number): void =>
    useOverlays.setState(({ openSheets }) => ({
      openSheets: openSheets + step,
    }));
  count(1);
  return () => count(-1);
}

export function useScreenCovered(): boolean {
  return useOverlays((state) => state.openSheets > 0);
}
