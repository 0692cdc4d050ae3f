import {renderAsync} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import Notice from '../primitives/Notice';
import TextField from './TextField';

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

test.each([
  ["a field's error", <TextField key="field" label="Name" errorMessage="Enter a name." />],
  ["a form's error", <Notice key="notice" tone="danger" message="Enter a name." />],
])('%s is announced where the platform has no live regions', async (_name, element) => {
  await renderAsync(element);

  expect(listAnnouncements()).toEqual(Platform.OS === 'ios' ? ['Enter a name.'] : []);
});

test('a notice that is not an error is not announced', async () => {
  await renderAsync(<Notice message="Changes apply to the whole series." />);

  expect(listAnnouncements()).toEqual([]);
});
