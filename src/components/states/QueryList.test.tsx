import {fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import QueryList from './QueryList';

async function renderList(itemCount, error = null) {
  const data = Array.from({length: itemCount}, (_, index) => ({id: `Row ${index}`}));
  const query = {data, error, refetch: jest.fn(), hasNextPage: true, fetchNextPage: jest.fn()};
  await renderAsync(
    <QueryList query={query} emptyState={<Text>Nobody</Text>} renderItem={({id}) => <Text>{id}</Text>} />,
  );
  return query;
}

test('mounts only the rows near the viewport', async () => {
  await renderList(5000);

  expect(screen.getAllByText(/^Row/).length).toBeLessThan(50);
});

test('requests no page while the end is far away', async () => {
  const query = await renderList(200);

  expect(query.fetchNextPage).not.toHaveBeenCalled();
});

test.each([0, 1])('requests the next page when a filter leaves %i rows', async itemCount => {
  const query = await renderList(itemCount);

  expect(query.fetchNextPage).toHaveBeenCalled();
});

test('offers to request a failed page again', async () => {
  const query = await renderList(200, new Error('status 500'));

  await fireEventAsync.press(screen.getByRole('button', {name: 'Retry loading more'}));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('is not shown as empty while pages remain', async () => {
  await renderList(0);

  expect(screen.queryByText('Nobody')).toBeNull();
});
