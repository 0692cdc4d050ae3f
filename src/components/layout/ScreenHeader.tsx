import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from '../primitives/Icon';
import Text from '../primitives/Text';

// The title stops growing at the size that body text has at 200%.
const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title and subtitle one button, with a chevron after the subtitle. */
  subtitleAction?: {label: string; onPress: () => void};
  leadingButton: ReactNode;
  /** `IconButton`s with `color="on-brand"`. */
  actions?: ReactNode;
}

export default function ScreenHeader({
  title,
  subtitle,
  subtitleAction,
  leadingButton,
  actions,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-brand" style={{paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}}>
      <View className="min-h-14 flex-row items-center px-1">
        {leadingButton}
        <View className="min-h-12 flex-1 justify-center px-1 py-1">
          <Text
            role="heading"
            variant="screenTitle"
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-on-brand">
            {title}
          </Text>
          {subtitle ? (
            <View className="flex-row items-center gap-0.5">
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="shrink text-on-brand-muted">
                {subtitle}
              </Text>
              {subtitleAction && <Icon name="chevron-down" size={16} color="on-brand-muted" />}
            </View>
          ) : null}
          {subtitleAction && (
            <Pressable
              role="button"
              aria-label={subtitleAction.label}
              onPress={() => subtitleAction.onPress()}
              className="absolute inset-0 rounded-xl bg-on-brand/0 active:bg-on-brand/10"
            />
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
