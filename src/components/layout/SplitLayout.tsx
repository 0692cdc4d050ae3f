import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useIsTablet} from '../../hooks/useIsTablet';

interface SplitLayoutProps {
  /** The list. */
  children: ReactNode;
  /** The selected item's detail, or a `NoSelectionState`. Shown on a tablet only. */
  detail: ReactNode;
}

export default function SplitLayout({children, detail}: SplitLayoutProps): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View className="flex-1 flex-row">
      <View className={isTablet ? 'w-[360px]' : 'flex-1'}>{children}</View>
      {isTablet && <View className="flex-1 border-l border-divider">{detail}</View>}
    </View>
  );
}
