import fc from 'fast-check';
import {expect, test} from 'vitest';
import {ApiError} from '../../http/ApiError.ts';
import {parseUserFile} from './userFile.ts';

const parseText = text => parseUserFile(Buffer.from(text));

/** Returns undefined for an accepted file, and rethrows an error that is not a refusal. */
async function getFieldErrors(text) {
  try {
    await parseText(text);
    return undefined;
  } catch (error) {
    if (error instanceof ApiError) {
      return error.fieldErrors;
    }
    throw error;
  }
}

test.each([
  ['clean headings', 'name,email,role\nChloé Roy,chloe@acme.example,admin'],
  ['other headings in another order', 'ROLE;E-mail Address;Full name\nAdministrator;Chloe@Acme.example;Chloé Roy'],
  ['a title row', 'Staff list,,\n\nName,Email,Role\nChloé Roy,chloe@acme.example,admin\n,,\n'],
  ['a sep= line', '\uFEFFsep=;\r\nname;email;role\r\nChloé Roy;chloe@acme.example;admin\r\n'],
  ['a split name', 'First Name [Required],Surname,Mail,Role\nChloé,Roy,chloe@acme.example,admin'],
  ['other columns', 'id,name,team,email,role\n7,Chloé Roy,Sales,chloe@acme.example,admin'],
  ['a decomposed accent', 'name,email,role\nChloe\u0301\u00a0Roy,chloe@acme.example,admin'],
])('a file with %s gives the same user', async (_title, text) => {
  expect((await parseText(text)).fileUsers).toEqual([{name: 'Chloé Roy', email: 'chloe@acme.example', role: 'admin'}]);
});

test.each(['name,email\nAda,ada@acme.example', 'name,email,role\nAda,ada@acme.example,'])(
  'a user without a role in %j is a member',
  async text => {
    expect((await parseText(text)).fileUsers[0].role).toBe('member');
  },
);

test('a repeated row counts as one user', async () => {
  const {fileUsers, rowCount} = await parseText('name,email\nAda,ada@acme.example\nAda,ADA@acme.example');

  expect([fileUsers.length, rowCount]).toEqual([1, 2]);
});

test.each([
  ['li.acme.example,member,Li', '"li.acme.example" is not an e-mail address'],
  [',member,Li', 'e-mail address is missing'],
  ['li@acme.example,member,', 'name is missing'],
  [`li@acme.example,member,${'a'.repeat(256)}`, 'over 255 characters'],
  ['li@acme.example,Owner,Li', '"Owner" is not a role'],
  ['li@acme.example,member,Wei, Li', 'more values than headings'],
  ['ada@acme.example,admin,Ada', 'also in row 2'],
])('the cause of faulty row %# is reported under its number', async (row, cause) => {
  const fieldErrors = await getFieldErrors(`email,role,name\nada@acme.example,member,Ada\n\n${row}`);

  expect(fieldErrors).toEqual({'row 4': expect.stringContaining(cause)});
});

test.each([
  ['', {file: 'No column is headed "Email"'}],
  ['Ada,ada@acme.example', {file: 'No column is headed "Email"'}],
  ['name,email\n', {file: 'nobody under them'}],
  ['email,team\nada@acme.example,Sales', {'row 1': 'No column is headed "Name"'}],
  ['name,email,Email\nAda,a@acme.example,b@acme.example', {'row 1': 'Two columns'}],
])('the file %j is refused with %j', async (text, expected) => {
  const [[key, cause]] = Object.entries(expected);

  expect((await getFieldErrors(text))[key]).toContain(cause);
});

test('a file past 20,000 users is refused with the limit', async () => {
  expect((await getFieldErrors(`name,email\n${'Ada,ada@acme.example\n'.repeat(20_001)}`)).file).toContain('20,000');
});

test('any text is either read or refused', async () => {
  const fragment = fc.constantFrom('name', 'email', 'role', 'a@b.example', ',', ';', '"', '\n', '\r', '\0', '😀', ' ');

  await fc.assert(
    fc.asyncProperty(fc.array(fragment, {maxLength: 30}), async fragments => {
      const outcome = await parseText(`name,email\n${fragments.join('')}`).catch(error => error);

      expect(outcome).toSatisfy(value => value instanceof ApiError || 'fileUsers' in value);
    }),
    {seed: 1},
  );
});
