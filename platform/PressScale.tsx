import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, type WithSpringConfig } from 'react-native-reanimated';

interface Props {
  pressed: boolean;
  spring: WithSpringConfig;
  /** Must come from `StyleSheet.create`: a browser gets only its class names. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A view that springs down a little while it is pressed. */
export function PressScale({ pressed, spring, style, children }: Props) {
  const scale = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(pressed ? 0.95 : 1, spring) }] }));
  return <Animated.View style={[style, scale]}>{children}</Animated.View>;
}
