import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { type Mailbox, mailbox } from '../server/recorders';

export interface LocalSmtp extends Pick<Mailbox, 'sentTo'> {
  url: string;
  /** Set it to turn mail away, or to take it and never answer. */
  mood: 'accepting' | 'refusing' | 'silent';
  stop(): Promise<void>;
}

/** A real SMTP server on loopback, which keeps what it is sent. */
export async function startSmtp(): Promise<LocalSmtp> {
  const received = mailbox();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, answer) {
      // A sender that is killed halfway has sent nothing.
      const mail = await simpleParser(stream).catch(() => null);
      if (!mail) return;
      if (smtp.mood === 'refusing') answer(new Error('Try again later'));
      if (smtp.mood !== 'accepting') return;

      const { subject = '', text = '' } = mail;
      for (const { address } of envelope.rcptTo)
        await received.send({ to: address, subject, text });
      answer();
    },
  });
  // A sender that hangs up is no fault of this server.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const smtp: LocalSmtp = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mood: 'accepting',
    sentTo: received.sentTo,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return smtp;
}
