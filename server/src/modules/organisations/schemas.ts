import {z} from 'zod';
import {cidrSchema} from '../../http/clientIp.ts';
import {createPageSchema} from '../../http/pagination.ts';
import {idSchema, nameSchema, timeZoneSchema} from '../../http/schemas.ts';
import {MAX_NAME_LENGTH} from '../../limits.ts';
import {ssoTypeSchema} from '../users/schemas.ts';

// Every request is matched against the whole list.
const MAX_ALLOW_LIST_LENGTH = 200;

/** A domain name, or an e-mail address at that domain. */
export const domainSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_NAME_LENGTH)
  .transform(value => value.slice(value.lastIndexOf('@') + 1))
  .pipe(z.hostname('must be a domain name'));

export const organisationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    domain: z.string(),
    ssoType: ssoTypeSchema,
    mfaRequired: z.boolean(),
    ipAllowList: z.array(z.string()),
    timeZone: z.string(),
    callerIp: z.string().describe('The address of this request, as the allow list sees it'),
  })
  .meta({id: 'Organisation'});

export const organisationChangesSchema = z
  .object({
    name: nameSchema,
    timeZone: timeZoneSchema,
    mfaRequired: z.boolean(),
    ipAllowList: z.array(cidrSchema).max(MAX_ALLOW_LIST_LENGTH).describe('An empty list admits every address'),
    confirmLockout: z.boolean().describe('Required to save an ipAllowList that excludes the caller'),
  })
  .partial()
  .meta({id: 'OrganisationChanges'});

export const organisationCountsSchema = z
  .object({
    activeUserCount: z.int(),
    signedInUserCount: z.int().describe('Active users who have signed in at least once'),
    activeDeviceCount: z.int(),
    pendingDeletionCount: z.int(),
  })
  .meta({id: 'OrganisationCounts'});

const timeZoneOptionSchema = z.object({name: z.string(), offsetMinutes: z.int()}).meta({id: 'TimeZoneOption'});

export const timeZonePageSchema = createPageSchema('TimeZonePage', timeZoneOptionSchema);

export type Organisation = z.input<typeof organisationSchema>;
export type OrganisationChanges = z.output<typeof organisationChangesSchema>;
export type OrganisationCounts = z.input<typeof organisationCountsSchema>;
export type TimeZoneOption = z.input<typeof timeZoneOptionSchema>;
