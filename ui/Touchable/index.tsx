import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { themedStyles, type Hue } from '../theme';

/** Only browsers tell of hovering. */
export interface PressState {
  pressed: boolean;
  hovered?: boolean;
}

interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  hue?: Hue;
  /** The step of its ground at rest. Without one it is clear until hovered or pressed. */
  step?: 2 | 3 | 4 | 5;
  style?: StyleProp<ViewStyle>;
}

const HUES: readonly Hue[] = ['accent', 'select', 'danger', 'warn'];
const STEPS = [2, 3, 4, 5, 6, 7, 11, 12] as const;

/** Grounds by hue and step, as in "accent3". */
export const useGrounds = themedStyles<Record<string, ViewStyle>>((theme) =>
  Object.fromEntries(HUES.flatMap((hue) => STEPS.map((step) => [hue + step, { backgroundColor: theme[hue][step] }]))),
);

/** A surface that darkens by a step when hovered and by two when pressed. */
export function Touchable({ hue = 'accent', step, style, role = 'button', ...props }: TouchableProps) {
  const grounds = useGrounds();
  const ground = ({ pressed, hovered }: PressState) => {
    const raise = props.disabled ? 0 : pressed ? 2 : Number(Boolean(hovered));
    return raise === 0 && !step ? undefined : grounds[hue + ((step ?? 2) + raise)];
  };
  return <Pressable role={role} {...props} style={(state) => [style, ground(state)]} />;
}
