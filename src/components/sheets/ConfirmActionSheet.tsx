import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import type {ErrorMessages} from '../../api/errorMessages';
import type {IconName} from '../primitives/Icon';
import IconDisc from '../primitives/IconDisc';
import Text from '../primitives/Text';
import BottomSheet from './BottomSheet';
import SheetButtons from './SheetButtons';
import {useSheetAction} from './useSheetAction';

interface ConfirmActionSheetProps {
  icon: IconName;
  title: string;
  maxTitleFontScale?: number;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet waits for a returned promise. It stays open on a rejection, which it shows, and on false. */
  onConfirm: () => unknown;
  isDestructive?: boolean;
  needsConnection?: boolean;
  errorMessages?: ErrorMessages;
  children?: ReactNode;
}

export default function ConfirmActionSheet({
  icon,
  title,
  maxTitleFontScale,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  needsConnection,
  errorMessages,
  children,
}: ConfirmActionSheetProps): ReactElement {
  const confirmation = useSheetAction(onConfirm);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <BottomSheet
      error={confirmation.error}
      errorMessages={errorMessages}
      footer={
        <SheetButtons
          cancelLabel={cancelLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          needsConnection={needsConnection}
          isLoading={confirmation.isPending}
          onPress={confirmation.mutate}
        />
      }>
      <View className="items-center gap-1">
        {/* Above the keyboard, a small phone has no room for both the disc and a field in `children`. */}
        {!(children && isKeyboardVisible) && (
          <IconDisc icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={70} />
        )}
        <Text
          role="heading"
          variant="sectionTitle"
          numberOfLines={4}
          maxFontSizeMultiplier={maxTitleFontScale}
          className="mt-2 text-center">
          {title}
        </Text>
        <Text className="w-full text-center text-foreground-muted">{message}</Text>
      </View>
      {children}
    </BottomSheet>
  );
}
