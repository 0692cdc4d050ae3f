import type {ComponentProps, ReactElement} from 'react';
import {getMaxFontScale} from '../../utils/fontScale';
import Text from '../primitives/Text';

// The characters of a figure that fit on a small phone's line at a font scale of 1.
const MAX_LINE_LENGTH = 33;

interface FigureTextProps extends ComponentProps<typeof Text> {
  children: string;
}

/** Text with an unabbreviated figure. Its font scale is limited, so that the line never breaks between digits. */
export default function FigureText(textProps: FigureTextProps): ReactElement {
  const longestWordLength = Math.max(...textProps.children.split(' ').map(word => word.length));
  return <Text maxFontSizeMultiplier={getMaxFontScale(longestWordLength, MAX_LINE_LENGTH)} {...textProps} />;
}
