import {screen, waitFor} from '@testing-library/react-native';
import {openAdminScreen} from '../../../../../test/admin';
import {pressButton} from '../../../../../test/renderApp';

const VALID_FILE = 'Name;Email\nAda Okafor;ada@acme.example\nBo Lind;bo@acme.example';

async function chooseFile(content) {
  const team = await openAdminScreen('Users and roles');
  team.device.setPickedFile('staff.csv', content);
  await pressButton('Add people');
  await pressButton('Import a CSV file');
  await pressButton('Choose a CSV file');
  return team;
}

test('choosing a file only previews the import', async () => {
  const {admin} = await chooseFile(VALID_FILE);

  await screen.findByText('2 people will be added and invited');

  expect((await admin.get('/admin/users?query=Okafor')).items).toEqual([]);
});

test('a confirmed import shows in the list', async () => {
  await chooseFile(VALID_FILE);

  await pressButton('Add 2 people');
  await pressButton('Done');

  expect(await screen.findByRole('button', {name: /^Ada Okafor/})).toBeVisible();
});

test('a bad row is shown with its cause', async () => {
  await chooseFile(`${VALID_FILE}\nLi Wei;`);

  expect(await screen.findByText('Row 4')).toBeVisible();
  expect(screen.getByText('The e-mail address is missing.')).toBeVisible();
});

test('leaving the import removes the copy of the file', async () => {
  const {device} = await chooseFile(VALID_FILE);
  await screen.findByText('2 people will be added and invited');

  await pressButton('Back');

  await waitFor(() => expect([...device.files.keys()]).toEqual([]));
});
