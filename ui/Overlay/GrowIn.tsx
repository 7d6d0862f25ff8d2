import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '../theme';
import { useIsClosing, useOverlay } from '.';

/** A card that springs into place, and goes at once when its layer closes. */
export function GrowIn({ style, ...props }: ViewProps) {
  const { remove } = useOverlay();
  const closing = useIsClosing();
  const shown = useSharedValue(0);
  useEffect(() => {
    if (closing) remove();
    else shown.set(withSpring(1, { ...SPRING, energyThreshold: 1e-4 }));
  }, [closing, remove, shown]);
  const growth = useAnimatedStyle(() => ({
    opacity: Math.min(1, shown.get() * 2),
    transform: [{ scale: 0.9 + 0.1 * shown.get() }],
  }));
  return <Animated.View {...props} style={[style, growth]} />;
}
