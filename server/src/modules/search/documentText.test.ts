import {expect} from 'vitest';
import {createDocx, createXlsx} from '../../../dev/officeFiles.ts';
import {createReportPdf} from '../../../dev/reportPdf.ts';
import {createTestTeam} from '../../../test/factories.ts';
import {testWithLibreOffice, uploadFile} from '../../../test/previews/conversions.ts';
import {fetchResultIds} from '../../../test/searchFactories.ts';
import {runDueJobs} from '../../../test/testServer.ts';

testWithLibreOffice.each([
  ['lease.docx', () => createDocx('The tenant pays demurrage')],
  ['budget.xlsx', () => createXlsx(['Freight', 'Demurrage'])],
  ['report.pdf', () => createReportPdf({title: 'Demurrage', pageCount: 1})],
])('a word inside %s finds it only for its readers', async (filename, createContent) => {
  const {member, nonMember, admin, document} = await uploadFile(filename, await createContent());
  const otherTeam = await createTestTeam();
  await runDueJobs();

  const resultIds = await Promise.all(
    [member, nonMember, admin, otherTeam.manager].map(user => fetchResultIds(user, 'demurrage')),
  );

  expect(resultIds).toEqual([[document.id], [], [], []]);
});
