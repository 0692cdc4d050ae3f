import type {ReactElement} from 'react';
import {View} from 'react-native';
import {mergeClasses} from '../../utils/mergeClasses';

interface DividerProps {
  className?: string;
}

export default function Divider({className}: DividerProps): ReactElement {
  return <View className={mergeClasses('h-px bg-divider', className)} />;
}
