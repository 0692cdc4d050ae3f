import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState, type RefObject} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import type {Message} from '../../../../api/generated';

const END_TOLERANCE = 16;
const SCROLLED_BACK_DISTANCE = 200;

interface EndAnchor {
  isScrolledBack: boolean;
  trackScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Call it when the list or its content changes size. */
  restoreEnd(): void;
}

/** Keeps a list that is at its end there. FlashList's own autoscroll skips some resizes, such as the keyboard's. */
export function useEndAnchor(listRef: RefObject<FlashListRef<Message> | null>, isEnabled: boolean): EndAnchor {
  const isAtEnd = useRef(false);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  return {
    isScrolledBack,
    trackScroll({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      isAtEnd.current = isEnabled && distanceToEnd <= END_TOLERANCE;
      setIsScrolledBack(distanceToEnd > SCROLLED_BACK_DISTANCE);
    },
    restoreEnd() {
      if (isAtEnd.current) {
        listRef.current?.scrollToEnd({animated: false});
      }
    },
  };
}
