import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { useTheme, type Hue } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  hue?: Hue;
  /** The step of its ground at rest. Without one it is clear until hovered or pressed. */
  step?: 2 | 3 | 4 | 5;
  style?: StyleProp<ViewStyle>;
}

/** A surface that darkens by a step when hovered and by two when pressed. */
export function Touchable({ hue = 'accent', step, style, role = 'button', ...props }: TouchableProps) {
  const scale = useTheme()[hue];
  const ground = ({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => {
    const raise = props.disabled ? 0 : pressed ? 2 : Number(Boolean(hovered));
    return raise === 0 && !step ? undefined : { backgroundColor: scale[((step ?? 2) + raise) as 2] };
  };
  return <Pressable role={role} {...props} style={(state) => [style, ground(state)]} />;
}
