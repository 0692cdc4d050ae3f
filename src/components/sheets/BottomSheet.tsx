import {useContext, useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode} from 'react';
import {BackHandler, Keyboard, useWindowDimensions, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import type {ErrorMessages} from '../../api/errorMessages';
import {FORM_MAX_WIDTH} from '../../config/theme';
import {SheetContext} from '../../hooks/useCloseSheet';
import {useTheme} from '../../hooks/useTheme';
import ErrorNotice from '../forms/ErrorNotice';
import ButtonRow from '../primitives/ButtonRow';
import Text from '../primitives/Text';
import SheetScrollView from './SheetScrollView';

const LIST_HEIGHT_RATIO = 0.7;
// The title does not scroll, so at full scale it would leave little room above the keyboard.
const MAX_TITLE_FONT_SCALE = 1.6;

interface BottomSheetProps {
  title?: string;
  /** Set when `children` scroll by themselves. The sheet then has a fixed height and is not dragged. */
  hasList?: boolean;
  /** The backdrop and dragging then do not close the sheet, so a stray touch loses nothing. */
  hasUnsavedInput?: boolean;
  /** Buttons, which stay visible above the keyboard. */
  footer?: ReactNode;
  /** The failure of the sheet's action. It shows above the footer, where scrolling cannot hide it. */
  error?: unknown;
  errorMessages?: ErrorMessages;
  children: ReactNode;
}

/** The frame of a component that is passed to `openSheet`. */
export default function BottomSheet({
  title,
  hasList = false,
  hasUnsavedInput = false,
  footer,
  error,
  errorMessages,
  children,
}: BottomSheetProps): ReactElement {
  const controls = useContext(SheetContext);
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  const [layoutCount, setLayoutCount] = useState(0);
  const [isClosing, setIsClosing] = useState(false);

  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    controls?.sheetRef.current?.show();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      controls?.sheetRef.current?.hide();
      return true;
    });
    return () => subscription.remove();
  }, [controls]);

  return (
    <View
      className="flex-1"
      // A second press during the closing animation would repeat the action.
      style={{pointerEvents: isClosing ? 'box-only' : 'auto'}}
      onLayout={() => setLayoutCount(count => count + 1)}>
      <ActionSheet
        ref={controls?.sheetRef}
        onBeforeClose={() => setIsClosing(true)}
        onClose={controls?.onClosed}
        isModal={false}
        // The library's own back handler outlives a sheet that is rotated or unmounted, and would swallow later presses.
        closeOnPressBack={false}
        closeOnTouchBackdrop={!hasUnsavedInput}
        gestureEnabled={!hasList && !hasUnsavedInput}
        headerAlwaysVisible
        defaultOverlayOpacity={0.6}
        backdropProps={{role: 'button', 'aria-label': 'Close sheet', 'aria-hidden': hasUnsavedInput}}
        // The library repositions a sheet only when its size changes, so each rotation changes that by 1 dp.
        indicatorStyle={{
          width: 48,
          height: 4,
          marginTop: 8 + (layoutCount % 2),
          backgroundColor: colors['control-outline'],
        }}
        containerStyle={{
          width: '100%',
          maxWidth: FORM_MAX_WIDTH,
          borderTopLeftRadius: 24,
          borderTopRightRadius: 24,
          backgroundColor: colors.surface,
        }}>
        {title && (
          <Text
            role="heading"
            variant="sectionTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            className="px-4 pt-2">
            {title}
          </Text>
        )}
        {hasList ? (
          <View className="shrink pt-2" style={{height: height * LIST_HEIGHT_RATIO}}>
            {children}
          </View>
        ) : (
          <SheetScrollView>
            <View className="gap-3 px-4 pb-4 pt-2">{children}</View>
          </SheetScrollView>
        )}
        {error ? (
          <View className="px-4 py-2">
            <ErrorNotice error={error} messages={errorMessages} />
          </View>
        ) : null}
        {footer && <ButtonRow className="px-4 pb-4 pt-2">{footer}</ButtonRow>}
      </ActionSheet>
    </View>
  );
}
