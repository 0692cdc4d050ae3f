import type {ReactNode} from 'react';
import {Text as NativeText} from 'react-native';
import type {TextRange} from '../../../api/generated';

interface TextWithMatchesProps {
  text: string;
  /** Sorted by `start`. They may overlap. */
  ranges: TextRange[];
}

/** The content of a `Text`, with `ranges` marked by weight and colour. */
export default function TextWithMatches({text, ranges}: TextWithMatchesProps): ReactNode {
  const segments: ReactNode[] = [];
  let offset = 0;
  for (const {start, end} of ranges) {
    if (end > offset) {
      segments.push(
        text.slice(offset, start),
        <NativeText key={end} testID="search-match" className="bg-warning-subtle font-bold text-foreground">
          {text.slice(Math.max(start, offset), end)}
        </NativeText>,
      );
      offset = end;
    }
  }
  return [...segments, text.slice(offset)];
}
