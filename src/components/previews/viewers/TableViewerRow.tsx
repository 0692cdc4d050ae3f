import type {ReactElement} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '../../../utils/mergeClasses';
import Text from '../../primitives/Text';

const MAX_CELL_LINE_COUNT = 30;

interface TableViewerRowProps {
  cells: string[];
  columns: {width: number; isNumeric: boolean}[];
  isHeader?: boolean;
}

export default function TableViewerRow({cells, columns, isHeader = false}: TableViewerRowProps): ReactElement {
  return (
    <View role="row" className={mergeClasses('flex-row border-b border-divider', isHeader && 'bg-surface-muted')}>
      {columns.map(({width, isNumeric}, index) => (
        <Text
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          variant={isHeader ? 'rowTitle' : 'body'}
          numberOfLines={isHeader ? 3 : MAX_CELL_LINE_COUNT}
          className={mergeClasses('grow px-3 py-2', isNumeric && 'text-right')}
          style={{width}}>
          {cells[index]}
        </Text>
      ))}
    </View>
  );
}
