import { useState, type ReactNode, type Ref } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { NATIVE_DRIVER } from '@/platform/animation';
import { SPRING, useTheme, type Hue } from '../theme';

export type Look = 'filled' | 'outlined' | 'text' | 'solid';

export interface SpringyProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  look?: Look;
  hue?: Hue;
  style?: StyleProp<ViewStyle>;
}

const STEPS = { filled: [3, 4, 5], outlined: [0, 3, 4], text: [0, 3, 4], solid: [11, 12, 12] } as const;

/** The colour of text and icons on a look's ground. */
export function useInk(look: Look, hue: Hue): string {
  const scale = useTheme()[hue];
  if (look === 'solid') return scale[1];
  return scale[hue === 'select' || hue === 'warn' ? 12 : 11];
}

/** The body of every button: a tonal ground that springs down under the finger. */
export function Springy({
  look = 'filled',
  hue = 'accent',
  face,
  children,
  ...props
}: SpringyProps & { face: StyleProp<ViewStyle>; children: ReactNode }) {
  const colours = useTheme()[hue];
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number) => () => {
    if (!still) Animated.spring(scale, { ...SPRING, toValue, useNativeDriver: NATIVE_DRIVER }).start();
  };
  return (
    <Pressable role="button" onPressIn={springTo(0.95)} onPressOut={springTo(1)} {...props}>
      {({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => {
        const step = STEPS[look][props.disabled ? 0 : pressed ? 2 : hovered ? 1 : 0];
        const ground = {
          backgroundColor: step ? colours[step] : 'transparent',
          borderWidth: look === 'outlined' ? 1 : 0,
          borderColor: colours[7],
          opacity: props.disabled ? 0.4 : 1,
          transform: [{ scale }],
        };
        return <Animated.View style={[face, ground]}>{children}</Animated.View>;
      }}
    </Pressable>
  );
}
