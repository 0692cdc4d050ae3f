import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

interface ListToolbarProps {
  children: ReactNode;
}

/** Holds a control above a `QueryList`. It overlaps the list's top padding, so that scrolled rows keep a gap from it. */
export default function ListToolbar({children}: ListToolbarProps): ReactElement {
  return <View className="z-10 -mb-2 bg-background px-3 pb-2 pt-3">{children}</View>;
}
