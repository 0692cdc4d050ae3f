import {act} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions, Platform} from 'react-native';

export const PHONE_PORTRAIT = {width: 390, height: 844};
export const TABLET_LANDSCAPE = {width: 1133, height: 744};
/** Narrower than the two-pane breakpoint. */
export const TABLET_PORTRAIT = {width: 744, height: 1133};

const initialWindow = Dimensions.get('window');

afterEach(() => Dimensions.set({window: initialWindow}));

export async function setWindowSize(size) {
  await act(async () => Dimensions.set({window: {...initialWindow, ...size}}));
}

export async function showKeyboard(height) {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(eventName, {endCoordinates: {height}}));
}

export function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}
