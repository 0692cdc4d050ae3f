import {create} from 'zustand';
import {createMemoryDevice} from '../../../dev/memory/createMemoryDevice';
import {persistStore} from './persistStore';

test('a change made after a session has stopped does not reach the next session', async () => {
  const store = create(() => ({}));
  const persistence = persistStore(createMemoryDevice().nativeServices, 'drafts', store);
  await persistence.start();
  persistence.stop();
  store.setState({text: 'Secret draft'});

  await persistence.start();

  expect(store.getState()).toEqual({});
});
