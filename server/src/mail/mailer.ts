import {createTransport, type Transporter} from 'nodemailer';
import {isLoopbackUrl} from '../config.ts';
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

export function createSmtpTransport(url: string): Transporter {
  const parsedUrl = new URL(url);
  return createTransport({
    url,
    // Messages hold sign-in codes, so a server that offers no STARTTLS is refused unless `url` says otherwise.
    requireTLS: !isLoopbackUrl(parsedUrl) && parsedUrl.searchParams.get('requireTLS') !== 'false',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createSmtpTransport(url);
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
