import type {ReactElement} from 'react';
import Text from './Text';

interface SectionTitleProps {
  children: string;
}

export default function SectionTitle({children}: SectionTitleProps): ReactElement {
  return (
    <Text role="heading" variant="sectionTitle" numberOfLines={3}>
      {children}
    </Text>
  );
}
