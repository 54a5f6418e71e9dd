import { useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';

/** A code that is on its way to `email`. */
export interface SentCode {
  email: string;
  ticket: string;
  sendAgain(): Promise<void>;
}

/** Keeps the first step's input in memory, since navigation state is no place for a password. */
export function useMailedCode<Input extends { email: string }>(
  request: (input: Input) => Promise<{ ticket: string }>
): { sent: SentCode | null; send: (input: Input) => Promise<void> } {
  const [sent, setSent] = useState<SentCode | null>(null);
  // Every way back leads to the first step, where the address can be corrected.
  usePreventRemove(sent !== null, () => setSent(null));

  async function send(input: Input): Promise<void> {
    const { ticket } = await request(input);
    setSent({ email: input.email, ticket, sendAgain: () => send(input) });
  }

  return { sent, send };
}
