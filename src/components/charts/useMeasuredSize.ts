import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

interface MeasuredSize {
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that receives `onLayout`. It is 0 until the first layout, and is kept while the view is hidden. */
export function useMeasuredSize(): MeasuredSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  return {
    width,
    height,
    onLayout({nativeEvent: {layout}}) {
      if (layout.width > 0) {
        setWidth(layout.width);
        setHeight(layout.height);
      }
    },
  };
}
