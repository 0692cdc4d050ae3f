import {createHash} from 'node:crypto';

function deriveDevelopmentSecret(name: string): string {
  return createHash('sha256').update(`portico development ${name}`).digest('base64');
}

/** Settings for development and tests. The secrets are public. */
export const DEVELOPMENT_SETTINGS = {
  MAIL_FROM: 'Portico <no-reply@portico.example>',
  JWT_SECRET: deriveDevelopmentSecret('JWT_SECRET'),
  ENCRYPTION_KEY: deriveDevelopmentSecret('ENCRYPTION_KEY'),
  LOG_LEVEL: 'warn',
};

export const TEST_PASSWORD = 'portico-demo-password';
