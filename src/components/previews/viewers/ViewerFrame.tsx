import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {mergeClasses} from '../../../utils/mergeClasses';
import Icon from '../../primitives/Icon';
import Text from '../../primitives/Text';
import PreviewWatermark from '../PreviewWatermark';
import type {ViewerProps} from './viewerProps';

interface ViewerFrameProps extends Pick<ViewerProps, 'onExpand'> {
  /** Shown in the corner. `label` is what a screen reader says in place of `text`. */
  indicator?: {text: string; label?: string};
  isImage?: boolean;
  className: string;
  children: ReactNode;
}

/** Lays the watermark and the indicator over a viewer's content. */
export default function ViewerFrame({
  indicator,
  isImage,
  className,
  onExpand,
  children,
}: ViewerFrameProps): ReactElement {
  const bottomInset = useBottomInset();
  const isThumbnail = Boolean(onExpand);
  return (
    <View className={mergeClasses('grow overflow-hidden', className)}>
      <View aria-hidden={isThumbnail} className="absolute inset-0">
        {children}
      </View>
      <PreviewWatermark size={isThumbnail ? 'medium' : 'large'} isOverImage={isImage} />
      {(indicator || isThumbnail) && (
        <View
          className="absolute right-2 min-h-6 flex-row items-center gap-1 rounded-full bg-tooltip px-2.5 py-1"
          style={{bottom: 8 + (isThumbnail ? 0 : bottomInset), pointerEvents: 'none'}}>
          {isThumbnail && <Icon name="arrow-expand" size={12} color="on-brand" />}
          <Text variant="caption" aria-label={indicator?.label} className="font-semibold text-on-brand">
            {indicator?.text ?? 'Open'}
          </Text>
        </View>
      )}
      {onExpand && (
        <Pressable
          role="button"
          aria-label="Open preview"
          onPress={() => onExpand()}
          className="absolute inset-0 bg-tooltip/0 active:bg-tooltip/10"
        />
      )}
    </View>
  );
}
