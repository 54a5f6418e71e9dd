import { accountStore } from './accountStore';

const useDrafts = accountStore<Record<string, string | undefined>>(
  'chatDrafts',
  {}
);

/** What is typed in a chat and not yet sent. It survives leaving the chat, and a restart. */
export function useChatDraft(chatId: string): [string, (text: string) => void] {
  return [
    useDrafts((drafts) => drafts[chatId] ?? ''),
    (text) => useDrafts.setState({ [chatId]: text || undefined }),
  ];
}
