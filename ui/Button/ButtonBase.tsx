import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { PressScale } from '@/platform/PressScale';
import { tapOnly } from '../Overlay/TapShield';
import { SPRING, themedStyles, useTheme, type Hue } from '../theme';
import { useBackgrounds, type PressState } from '../Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'text' | 'solid';

export interface ButtonBaseProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  variant?: ButtonVariant;
  hue?: Hue;
  /** For a button that people tap several times in quick succession. Any other takes a double tap as one. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

const STEPS = { filled: [3, 4, 5], outlined: [0, 3, 4], text: [0, 3, 4], solid: [11, 12, 12] } as const;

/** The colour of a button's text and icons. */
export function useLabelColour(variant: ButtonVariant, hue: Hue): string {
  const scale = useTheme()[hue];
  if (variant === 'solid') return scale[1];
  return scale[hue === 'select' || hue === 'warn' ? 12 : 11];
}

/** The body of every button: a tinted background that shrinks a little while pressed. */
export function ButtonBase({
  variant = 'filled',
  hue = 'accent',
  repeats,
  innerStyle,
  children,
  ...props
}: ButtonBaseProps & { innerStyle: StyleProp<ViewStyle>; children: ReactNode }) {
  const backgrounds = useBackgrounds();
  const styles = useStyles();
  return (
    <Pressable role="button" {...props} onPress={tapOnly(props.onPress, repeats)}>
      {({ pressed, hovered }: PressState) => {
        const step = STEPS[variant][props.disabled ? 0 : pressed ? 2 : hovered ? 1 : 0];
        const style = [
          innerStyle,
          backgrounds[hue + step],
          variant === 'outlined' && styles[hue],
          props.disabled && styles.disabled,
        ];
        return (
          <PressScale pressed={pressed} spring={SPRING} style={style}>
            {children}
          </PressScale>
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
