import {z} from 'zod';
import {idSchema, instantSchema} from '../../../http/schemas.ts';
import {permissionLevelSchema} from '../../workspaces/schemas.ts';
import {documentSchema} from '../schemas.ts';

/** What an administrator sees of a document without a grant on it. */
const summaryShape = {id: idSchema, name: z.string(), workspaceId: idSchema, workspaceName: z.string()};

export const deletedDocumentSchema = z
  .object({...summaryShape, deletedAt: instantSchema, deletedByName: z.string().nullable(), purgeAt: instantSchema})
  .meta({id: 'DeletedDocument'});

export const unmanagedDocumentSchema = z
  .object({...summaryShape, ownerName: z.string()})
  .meta({id: 'UnmanagedDocument'});

/** Restoring gives the administrator no access, so `level` may be null. */
export const restoredDocumentSchema = documentSchema
  .extend({level: permissionLevelSchema.nullable()})
  .meta({id: 'RestoredDocument'});

export const managerAppointmentSchema = z.object({userId: idSchema}).meta({id: 'ManagerAppointment'});

export type DeletedDocument = z.input<typeof deletedDocumentSchema>;
export type UnmanagedDocument = z.input<typeof unmanagedDocumentSchema>;
