import {useState, type ReactElement, type ReactNode} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {panTransform, scaleTransform, type Size} from '../../../utils/zoom';

const DOUBLE_TAP_SCALE = 3;
const INITIAL_TRANSFORM = {scale: 1, x: 0, y: 0};

interface ZoomViewProps {
  /** Defaults to the viewport's size. */
  contentSize?: Size;
  children: ReactNode;
}

/** Zooms its content on a pinch or a double tap, and pans it while zoomed. */
export default function ZoomView({contentSize, children}: ZoomViewProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({width: 1, height: 1});
  const transform = useSharedValue(INITIAL_TRANSFORM);
  const layout = {viewport, content: contentSize ?? viewport};

  const pinchGesture = usePinchGesture({
    testID: 'zoom-pinch',
    onUpdate: ({scaleChange, focalX, focalY}) => {
      const targetScale = transform.get().scale * scaleChange;
      transform.set(scaleTransform(transform.get(), targetScale, {x: focalX, y: focalY}, layout));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      transform.set(panTransform(transform.get(), {x: changeX, y: changeY}, layout));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({x, y}) => {
      const targetScale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming({...scaleTransform(transform.get(), targetScale, {x, y}, layout)}));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const animatedStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  function resetViewport({nativeEvent}: LayoutChangeEvent): void {
    setViewport({width: nativeEvent.layout.width, height: nativeEvent.layout.height});
    transform.set(INITIAL_TRANSFORM);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{flex: 1}} onLayout={resetViewport}>
        <Animated.View testID="zoom-content" style={[{flex: 1}, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
