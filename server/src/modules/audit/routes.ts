import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {exportAuditEntries} from './exportAuditEntries.ts';
import {listAuditEntries} from './queries.ts';
import {auditEntrySchema, auditFilterSchema, auditQuerySchema} from './schemas.ts';

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/audit-entries',
    operationId: 'listAuditEntries',
    summary: 'List audit entries, newest first',
    minimumRole: 'admin',
    query: auditQuerySchema,
    response: createPageSchema('AuditEntryPage', auditEntrySchema),
    handle: (context, {query}) => listAuditEntries(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/audit-entries/export',
    operationId: 'exportAuditEntries',
    summary: 'Download the matching audit entries as CSV, newest first',
    minimumRole: 'admin',
    query: auditFilterSchema,
    responseContentType: 'text/csv',
    handle: (context, {query, response}) => exportAuditEntries(context, query, response),
  }),
];
