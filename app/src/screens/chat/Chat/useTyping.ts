import { useEffect, useRef, useState } from 'react';

import { services } from '../../../services';

const SIGNAL_EVERY_MS = 3000;
const SHOWN_FOR_MS = 5000;

export function usePartnerTyping(chatId: string, partnerId: string): boolean {
  const [typing, setTyping] = useState(false);

  useEffect(() => {
    const { chat } = services();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stops = [
      () => clearTimeout(timer),
      chat.on('typing', (event) => {
        if (event.chatId !== chatId) return;
        setTyping(true);
        clearTimeout(timer);
        timer = setTimeout(() => setTyping(false), SHOWN_FOR_MS);
      }),
      chat.on('message', ({ senderId }) => {
        if (senderId === partnerId) setTyping(false);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [chatId, partnerId]);

  return typing;
}

/** Gives a function to call with the draft whenever it changes. */
export function useTypingSignal(chatId: string): (draft: string) => void {
  const signalledAt = useRef(0);

  return (draft) => {
    if (!draft) {
      signalledAt.current = 0;
    } else if (Date.now() - signalledAt.current >= SIGNAL_EVERY_MS) {
      signalledAt.current = Date.now();
      services().chat.signal('typing', { chatId });
    }
  };
}
