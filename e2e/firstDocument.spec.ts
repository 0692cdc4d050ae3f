import {createReportPdf, generateDomain, receiveMailedCode, sendControlRequest} from '../test/backend';
import {expect, fillField, pickFile, pressButton, pressTab, test} from './fixtures';

const PASSWORD = 'a long first password';

test("a new organisation's administrator gets from the CLI to reading a PDF", async ({openDevice}) => {
  const domain = generateDomain();
  const email = `noor@${domain}`;
  await sendControlRequest('/cli', {
    args: [
      'create-organisation',
      '--name',
      'Larch',
      '--domain',
      domain,
      '--admin-name',
      'Noor Haddad',
      '--admin-email',
      email,
    ],
  });
  const content = await createReportPdf({title: 'Annual report', pageCount: 3, paddingSizeBytes: 2_097_152});
  const {page} = await openDevice();

  await fillField(page, 'Organisation domain', email);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Set up or reset password');
  await pressButton(page, 'Send code');
  await fillField(page, 'Code from the e-mail', await receiveMailedCode(email));
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save password');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await fillField(page, 'Verification code', await receiveMailedCode(email));
  await pressButton(page, 'Verify');
  await pressTab(page, 'Documents');
  await pressButton(page, 'Create your first workspace');
  await fillField(page, 'Name', 'Studio');
  await pressButton(page, 'Create workspace');
  await pressButton(page, 'Upload a document');
  await pickFile(page, 'File', {name: 'Annual report.pdf', content});
  await pressButton(page, 'Upload');
  await pressButton(page, /^Annual report\.pdf/);
  await pressButton(page, 'Open preview');

  await expect(page.getByRole('img', {name: /Annual report.*Page 3 of 3/})).toBeVisible();
});
