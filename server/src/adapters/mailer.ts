import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** A member waits on each mail, so it fails before the app gives up on the call. */
const PATIENCE_MS = 7000;

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: PATIENCE_MS,
      socketTimeout: PATIENCE_MS,
    },
    { from }
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
