import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {Animated} from 'react-native';

const PULSE_DURATION_MS = 700;

interface SkeletonFrameProps {
  /** `bg-divider` blocks shaped like the content. */
  children: ReactNode;
}

export default function SkeletonFrame({children}: SkeletonFrameProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const steps = [0.45, 1].map(toValue =>
      Animated.timing(opacity, {toValue, duration: PULSE_DURATION_MS, useNativeDriver: true}),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{opacity}}>
      {children}
    </Animated.View>
  );
}
