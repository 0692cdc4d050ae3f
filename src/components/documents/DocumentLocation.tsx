import type {ReactElement} from 'react';
import Text from '../primitives/Text';

interface DocumentLocationProps {
  folderPath: string | undefined;
}

/** Goes under a row's caption, in a list that spans several folders. */
export default function DocumentLocation({folderPath}: DocumentLocationProps): ReactElement | null {
  if (!folderPath) {
    return null;
  }
  return (
    <Text variant="caption" numberOfLines={1} ellipsizeMode="head">
      {folderPath}
    </Text>
  );
}
