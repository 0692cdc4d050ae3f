import {Readable} from 'node:stream';
import {uploadDocument} from '../../src/modules/documents/uploadDocument.ts';
import {createReportPdf} from '../reportPdf.ts';
import type {DemoOrganisation} from './organisations.ts';

const TITLES = ['Q4 operations report', 'Carrier audit', 'Lyon depot safety plan'];

export async function seedDocuments({workspaces, createContext}: DemoOrganisation): Promise<void> {
  for (const [index, title] of TITLES.entries()) {
    await uploadDocument(createContext('amara', {days: index * 2, hours: 1}), {
      fields: {folderId: workspaces.operations.rootFolderId},
      filename: `${title}.pdf`,
      content: Readable.from([await createReportPdf({title, pageCount: 4})]),
    });
  }
}
