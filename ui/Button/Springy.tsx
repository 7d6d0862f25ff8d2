import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { Squeeze } from '@/platform/Squeeze';
import { SPRING, themedStyles, useTheme, type Hue } from '../theme';
import { useGrounds, type PressState } from '../Touchable';

type Look = 'filled' | 'outlined' | 'text' | 'solid';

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
  const grounds = useGrounds();
  const styles = useStyles();
  return (
    <Pressable role="button" {...props}>
      {({ pressed, hovered }: PressState) => {
        const step = STEPS[look][props.disabled ? 0 : pressed ? 2 : hovered ? 1 : 0];
        const style = [
          face,
          grounds[hue + step],
          look === 'outlined' && styles[hue],
          props.disabled && styles.disabled,
        ];
        return (
          <Squeeze pressed={pressed} spring={SPRING} style={style}>
            {children}
          </Squeeze>
        );
      }}
    </Pressable>
  );
}

const useStyles = themedStyles((theme) => {
  const outline = (hue: Hue) => ({ borderWidth: 1, borderColor: theme[hue][7] });
  return {
    accent: outline('accent'),
    select: outline('select'),
    danger: outline('danger'),
    warn: outline('warn'),
    disabled: { opacity: 0.4 },
  };
});
