let inFront: string | null = null;

/** Holds until the returned function is called. */
export function focusChat(chatId: string): () => void {
  inFront = chatId;
  return () => {
    if (inFront === chatId) inFront = null;
  };
}

/** The member is looking at this chat, so its messages need no banner. */
export function isChatOpen(chatId: string | undefined): boolean {
  return inFront === chatId;
}
