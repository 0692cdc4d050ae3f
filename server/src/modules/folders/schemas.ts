import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.ts';
import {idSchema} from '../../http/schemas.ts';
import {documentNameSchema} from '../documents/schemas.ts';

export const folderSchema = z
  .object({id: idSchema, workspaceId: idSchema, parentId: idSchema.nullable(), name: z.string()})
  .meta({id: 'Folder'});

export const newFolderSchema = z.object({parentId: idSchema, name: documentNameSchema}).meta({id: 'NewFolder'});

export const folderChangesSchema = newFolderSchema.partial().meta({id: 'FolderChanges'});

export const folderQuerySchema = pageQuerySchema.extend({workspaceId: idSchema});

export const subfolderDocumentCountsSchema = z
  .object({
    documentCounts: z.record(z.string(), z.int()).meta({description: 'Readable documents, by subfolder id'}),
    maxDocumentCount: z.int().meta({description: 'Counting stops at this number'}),
  })
  .meta({id: 'SubfolderDocumentCounts'});

export type Folder = z.input<typeof folderSchema>;
export type NewFolder = z.output<typeof newFolderSchema>;
export type FolderChanges = z.output<typeof folderChangesSchema>;
export type FolderQuery = z.output<typeof folderQuerySchema>;
export type SubfolderDocumentCounts = z.input<typeof subfolderDocumentCountsSchema>;
