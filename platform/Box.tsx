import type { ReactNode } from 'react';
import { Pressable, Text, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

/** Styles that differ from one instance to the next. These mean the same in React Native and in CSS. */
export type InlineStyle = Pick<
  TextStyle,
  | 'left'
  | 'marginLeft'
  | 'marginTop'
  | 'top'
  | 'width'
  | 'height'
  | 'color'
  | 'backgroundColor'
  | 'borderColor'
  | 'outlineColor'
  | 'opacity'
>;

export interface BoxProps {
  /** Must come from `StyleSheet.create`: a browser gets only its class names. */
  baseStyle: StyleProp<TextStyle>;
  inlineStyle?: InlineStyle;
  testID?: string;
  children?: ReactNode;
}

export interface BoxControlProps extends BoxProps {
  label: string;
  /** Makes it a checkbox. */
  checked?: boolean;
  /** For a heading that folds. */
  expanded?: boolean;
  /** The one control of its surface that the Tab key stops at. The arrow keys lead to the others. */
  tabStop: boolean;
  /** What a screen reader offers besides activating it. Browsers have no such list. */
  actions: readonly { name: string; label: string }[];
  /** For the keyboard and screen readers only, with `activate`, `focus` or an action's name. */
  onAction(name: string): void;
}

/** A view that only lays out and paints, for the rows and drawings that mount hundreds of them. */
export const Box = ({ baseStyle, inlineStyle, ...props }: BoxProps): ReactNode => (
  <View style={[baseStyle as ViewStyle, inlineStyle]} {...props} />
);

/** Text inside a Box. With `lines`, it ends in an ellipsis after that many. */
export const BoxText = ({ baseStyle, inlineStyle, lines, ...props }: BoxProps & { lines?: 1 | 2 }): ReactNode => (
  <Text style={[baseStyle, inlineStyle]} numberOfLines={lines} {...props} />
);

/** A control for the keyboard and screen readers. Its touches go to a gesture on an ancestor. */
export const BoxControl = ({
  baseStyle,
  inlineStyle,
  label,
  checked,
  expanded,
  actions,
  onAction,
  tabStop: _keyboardOnly,
  ...props
}: BoxControlProps): ReactNode => (
  <View
    accessible
    role={checked === undefined ? 'button' : 'checkbox'}
    aria-label={label}
    aria-checked={checked}
    aria-expanded={expanded}
    accessibilityActions={[{ name: 'activate' }, ...actions]}
    onAccessibilityAction={(event) => onAction(event.nativeEvent.actionName)}
    onAccessibilityTap={() => onAction('activate')}
    style={[baseStyle as ViewStyle, inlineStyle]}
    {...props}
  />
);

export interface BoxSliderProps extends BoxProps {
  label: string;
  /** The value has no bounds, so only its text is read out. */
  value: { now: number; text: string };
  onStep(direction: 1 | -1): void;
}

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A handle that the arrow keys and screen readers move in steps. Its touches go to a gesture on an ancestor. */
export const BoxSlider = ({ baseStyle, inlineStyle, label, value, onStep, ...props }: BoxSliderProps): ReactNode => (
  <View
    accessible
    accessibilityRole="adjustable"
    aria-label={label}
    aria-valuetext={value.text}
    accessibilityActions={STEP_ACTIONS}
    onAccessibilityAction={(event) => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
    style={[baseStyle as ViewStyle, inlineStyle]}
    {...props}
  />
);

const PRESSED = { opacity: 0.6 };

/** A button that is as cheap to mount as a Box. */
export const BoxButton = ({
  baseStyle,
  inlineStyle,
  label,
  ...props
}: BoxProps & { label: string; onPress(): void }): ReactNode => (
  <Pressable
    role="button"
    aria-label={label}
    style={({ pressed }) => [baseStyle as ViewStyle, inlineStyle, pressed && PRESSED]}
    {...props}
  />
);
