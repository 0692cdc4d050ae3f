import {createHmac, randomInt} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import type {Config} from '../../config.ts';
import {deriveKey} from '../../keys.ts';

export const DIGITS = '0123456789';
/** Leaves out 0, 1, I, L and O, which are easily confused. */
export const UNAMBIGUOUS_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateCode(alphabet: string, length: number): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** The hash is keyed, because a plain hash of six digits is reversed by trying them all. */
export function hashCode(config: Config, code: string): string {
  return createHmac('sha256', deriveKey(config.ENCRYPTION_KEY, 'code-hash')).update(code).digest('hex');
}

// Keyboards differ in how they compose accents, so passwords are normalised.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
