import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Mail} from '../src/mail/mailer.ts';

export interface Mailbox {
  smtpUrl: string;
  stop(): Promise<void>;
}

/** Returns the MFA or reset code that stands alone on a line of `mail`. */
export function findMailedCode(mail: Mail): string | undefined {
  return /^[0-9A-Z]{6,10}$/m.exec(mail.text)?.[0];
}

/** Starts an SMTP server on loopback that delivers every message to `onMail` and nowhere else. */
export async function startMailbox(onMail: (mail: Mail) => void, port = 0): Promise<Mailbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        session.envelope.rcptTo.forEach(({address}) => onMail({to: address, subject, text}));
        callback();
      }, callback);
    },
  });
  // A client that drops its connection is not the mailbox's failure.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
