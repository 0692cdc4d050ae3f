import {AccessibilityInfo, Platform} from 'react-native';
import {toast} from './toast';

jest.mock('react-native-simple-toast', () => ({show: jest.fn()}));

test('announces a toast only where the screen reader does not read it', () => {
  toast.showMessage('Task done');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(Platform.OS === 'ios' ? [['Task done']] : []);
});
