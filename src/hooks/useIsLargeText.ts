import {useWindowDimensions} from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.25;

/** Whether the system's text size is too large for labels to share a row in fixed columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
