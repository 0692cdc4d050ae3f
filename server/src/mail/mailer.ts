import {createTransport} from 'nodemailer';
import {ApiError} from '../http/ApiError.ts';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({...mail, from});
      } catch (cause) {
        throw new ApiError('service_unavailable', 'SMTP server did not accept the message', {cause});
      }
    },
  };
}
