import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';
import {CARD_SHADOW_STYLE} from './Card';
import Divider from './Divider';

interface RowCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a card, so that the rows of a virtualised list look like a `RowGroup`. */
export default function RowCell({isFirst, isLast, children}: RowCellProps): ReactElement {
  return (
    <View className={mergeClasses('-mx-1 overflow-hidden px-1', isLast && 'pb-1')}>
      <View
        className={mergeClasses('bg-surface', isFirst && 'rounded-t-xl', isLast && 'rounded-b-xl')}
        style={CARD_SHADOW_STYLE}>
        {!isFirst && <Divider className="mx-3.5" />}
        {children}
      </View>
    </View>
  );
}
