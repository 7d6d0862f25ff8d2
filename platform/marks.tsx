import type { ReactNode } from 'react';
import { Pressable, Text, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

/** What may differ from one mark to the next. These mean the same in React Native and in CSS. */
export type Placement = Pick<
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

export interface MarkProps {
  /** From `StyleSheet.create`. */
  look: StyleProp<TextStyle>;
  place?: Placement;
  testID?: string;
  children?: ReactNode;
}

export interface ControlProps extends MarkProps {
  label: string;
  /** Makes it a checkbox. */
  checked?: boolean;
  /** The one control of its surface that the Tab key stops at. The arrow keys lead to the others. */
  tabStop: boolean;
  /** What a screen reader offers besides activating it. Browsers have no such list. */
  actions: readonly { name: string; label: string }[];
  /** For the keyboard and screen readers only, with `activate`, `focus` or an action's name. */
  onAction(name: string): void;
}

/** A view that only lays out and paints, for the rows and drawings that mount hundreds of them. */
export const Box = ({ look, place, ...props }: MarkProps): ReactNode => (
  <View style={[look as ViewStyle, place]} {...props} />
);

/** Text for such drawings. With `lines`, it ends in an ellipsis after that many. */
export const Words = ({ look, place, lines, ...props }: MarkProps & { lines?: 1 | 2 }): ReactNode => (
  <Text style={[look, place]} numberOfLines={lines} {...props} />
);

/** A button whose touches a gesture round it takes. */
export const Control = ({
  look,
  place,
  label,
  checked,
  actions,
  onAction,
  tabStop: _keyboardOnly,
  ...props
}: ControlProps): ReactNode => (
  <View
    accessible
    role={checked === undefined ? 'button' : 'checkbox'}
    aria-label={label}
    aria-checked={checked}
    accessibilityActions={[{ name: 'activate' }, ...actions]}
    onAccessibilityAction={(event) => onAction(event.nativeEvent.actionName)}
    onAccessibilityTap={() => onAction('activate')}
    style={[look as ViewStyle, place]}
    {...props}
  />
);

const PRESSED = { opacity: 0.6 };

/** A button for such drawings. */
export const Tappable = ({
  look,
  place,
  label,
  ...props
}: MarkProps & { label: string; onPress(): void }): ReactNode => (
  <Pressable
    role="button"
    aria-label={label}
    style={({ pressed }) => [look as ViewStyle, place, pressed && PRESSED]}
    {...props}
  />
);
