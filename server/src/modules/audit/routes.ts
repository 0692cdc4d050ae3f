import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {auditEntrySchema, auditQuerySchema} from './schemas.ts';
import {listAuditEntries} from './service.ts';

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
];
