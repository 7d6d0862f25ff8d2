import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { tapOnly } from '../Overlay/TapShield';
import { themedStyles, type Hue } from '../theme';

/** Only browsers tell of hovering. */
export interface PressState {
  pressed: boolean;
  hovered?: boolean;
}

interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  hue?: Hue;
  /** The colour step of its background at rest. Without one it is clear until hovered or pressed. */
  step?: 2 | 3 | 4 | 5;
  style?: StyleProp<ViewStyle>;
}

const HUES: readonly Hue[] = ['accent', 'select', 'danger', 'warn'];
const STEPS = [2, 3, 4, 5, 6, 7, 11, 12] as const;

/** Backgrounds by hue and colour step, as in "accent3". */
export const useBackgrounds = themedStyles<Record<string, ViewStyle>>((theme) =>
  Object.fromEntries(HUES.flatMap((hue) => STEPS.map((step) => [hue + step, { backgroundColor: theme[hue][step] }]))),
);

/** A surface that darkens by a step when hovered and by two when pressed. */
export function Touchable({ hue = 'accent', step, style, role = 'button', ...props }: TouchableProps) {
  const backgrounds = useBackgrounds();
  const background = ({ pressed, hovered }: PressState) => {
    const raise = props.disabled ? 0 : pressed ? 2 : Number(Boolean(hovered));
    return raise === 0 && !step ? undefined : backgrounds[hue + ((step ?? 2) + raise)];
  };
  return (
    <Pressable role={role} {...props} onPress={tapOnly(props.onPress)} style={(state) => [style, background(state)]} />
  );
}
