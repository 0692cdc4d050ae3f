import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../../limits.ts';

/** A domain name, or an e-mail address at that domain. */
export const domainSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_NAME_LENGTH)
  .transform(value => value.slice(value.lastIndexOf('@') + 1))
  .pipe(z.hostname('must be a domain name'));
