import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Card from './Card';
import Divider from './Divider';
import Text from './Text';

interface RowGroupProps {
  caption?: string;
  link?: {label: string; onPress: () => void};
  children: ReactNode;
}

/** A card of a few rows with dividers between them. A list that can grow is a `QueryList`. */
export default function RowGroup({caption, link, children}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-1.5">
      {caption && (
        <Text role="heading" variant="caption" className="px-1 font-semibold uppercase">
          {caption}
        </Text>
      )}
      <Card className="p-0" link={link}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="mx-3.5" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
