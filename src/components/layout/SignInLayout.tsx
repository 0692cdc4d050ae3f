import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {KeyboardAwareScrollView, useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {mergeClasses} from '../../utils/mergeClasses';
import Card from '../primitives/Card';
import type {IconName} from '../primitives/Icon';
import IconButton from '../primitives/IconButton';
import IconDisc from '../primitives/IconDisc';
import Logo from '../primitives/Logo';
import Text from '../primitives/Text';
import {KEYBOARD_CLEARANCE} from './ScrollContent';

const MIN_HEIGHT_FOR_FULL_PANEL = 700;
const MAX_PANEL_HEIGHT_RATIO = 0.44;

interface SignInLayoutProps {
  /** For a step without fields: shown above the title, which is then centred. */
  icon?: IconName;
  title: string;
  message?: string;
  onBack?: () => void;
  children: ReactNode;
}

export default function SignInLayout({icon, title, message, onBack, children}: SignInLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isCompact = isKeyboardVisible || height < MIN_HEIGHT_FOR_FULL_PANEL * fontScale;
  return (
    <View className="flex-1 bg-backdrop">
      <View className="bg-brand" style={{height: insets.top}} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{flexGrow: 1, paddingBottom: insets.bottom}}>
        <View
          className="items-center justify-center gap-2 rounded-b-2xl bg-brand p-4"
          style={{flexGrow: isKeyboardVisible ? 0 : 1, maxHeight: height * MAX_PANEL_HEIGHT_RATIO}}>
          <Logo size={isCompact ? 44 : 80} />
          <Text className={isCompact ? 'font-bold text-2xl text-on-brand' : 'mt-2 font-bold text-4xl text-on-brand'}>
            Portico
          </Text>
          {!isCompact && <Text className="text-center text-on-brand">Your company's work, in one place</Text>}
          {onBack && (
            <View className="absolute top-1" style={{left: insets.left + 4}}>
              <IconButton icon="arrow-left" label="Back" color="on-brand" onPress={onBack} />
            </View>
          )}
        </View>
        <View className="w-full max-w-form self-center px-3.5 py-6">
          <Card className="gap-4 rounded-3xl p-6">
            {icon && (
              <View className="items-center">
                <IconDisc icon={icon} size={70} />
              </View>
            )}
            <View className="gap-1">
              <Text role="heading" variant="screenTitle" numberOfLines={4} className={icon && 'text-center'}>
                {title}
              </Text>
              {message && (
                <Text className={mergeClasses('text-foreground-muted', icon && 'text-center')}>{message}</Text>
              )}
            </View>
            {children}
          </Card>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
