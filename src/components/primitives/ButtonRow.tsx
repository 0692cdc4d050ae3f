import {createContext, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {mergeClasses} from '../../utils/mergeClasses';

/** The classes by which a `ButtonRow` sizes each `Button` in it. */
export const ButtonSizeContext = createContext<string | undefined>(undefined);

interface ButtonRowProps {
  className?: string;
  children: ReactNode;
}

/** Gives its buttons equal widths. With large text each is as wide as its label needs, and the row wraps. */
export default function ButtonRow({className, children}: ButtonRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className={mergeClasses('flex-row gap-3', isLargeText && 'flex-wrap', className)}>
      <ButtonSizeContext value={isLargeText ? 'max-w-full grow' : 'flex-1'}>{children}</ButtonSizeContext>
    </View>
  );
}
