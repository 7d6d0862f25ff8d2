import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { clampedTo, cssOf } from './css.web';
import type * as Native from './Box';
import { scaledText } from './text-size';

// Plain elements: React Native for Web's View and Text each run a dozen hooks that a drawing has no use for.

// A name that ends in $raw gives one class, which any other style overrides.
const base = StyleSheet.create({
  box$raw: {
    position: 'relative',
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minWidth: 0,
    minHeight: 0,
    boxSizing: 'border-box',
    borderWidth: 0,
    borderStyle: 'solid',
  },
  text$raw: { whiteSpace: 'pre', boxSizing: 'border-box' } as TextStyle,
});

const classOf = (...styles: StyleProp<TextStyle>[]) => cssOf(styles)[0];

/** A text's own style, at the size that the user has set. */
function sized(baseStyle: StyleProp<TextStyle>, inlineStyle?: Native.InlineStyle): CSSProperties {
  const scaled = scaledText(baseStyle);
  if (scaled === baseStyle) return inlineStyle as CSSProperties;
  const { fontSize, lineHeight } = StyleSheet.flatten(scaled);
  return { ...inlineStyle, fontSize, lineHeight: lineHeight && `${lineHeight}px` } as CSSProperties;
}

export const Box: typeof Native.Box = ({ baseStyle, inlineStyle, testID, children }) => (
  <div className={classOf(base.box$raw, baseStyle)} style={inlineStyle as CSSProperties} data-testid={testID}>
    {children}
  </div>
);

export const BoxText: typeof Native.BoxText = ({ baseStyle, inlineStyle, lines, testID, children }) => (
  <div
    dir="auto"
    className={classOf(lines ? clampedTo(lines) : base.text$raw, baseStyle)}
    style={sized(baseStyle, inlineStyle)}
    data-testid={testID}
  >
    {children}
  </div>
);

export const BoxControl: typeof Native.BoxControl = ({
  baseStyle,
  inlineStyle,
  label,
  checked,
  expanded,
  tabStop,
  onAction,
  testID,
  children,
}) => (
  <div
    role={checked === undefined ? 'button' : 'checkbox'}
    tabIndex={tabStop ? 0 : -1}
    aria-label={label}
    aria-checked={checked}
    aria-expanded={expanded}
    // A click that no pointer made comes from a screen reader.
    onClick={(event) => event.detail === 0 && onAction('activate')}
    onKeyDown={(event) => {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      event.preventDefault();
      onAction('activate');
    }}
    onFocus={(event) => event.target.matches(':focus-visible') && onAction('focus')}
    className={classOf(base.box$raw, baseStyle)}
    style={inlineStyle as CSSProperties}
    data-testid={testID}
  >
    {children}
  </div>
);

const KEY_STEPS: Record<string, 1 | -1 | undefined> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

export const BoxSlider: typeof Native.BoxSlider = ({
  baseStyle,
  inlineStyle,
  label,
  value,
  onStep,
  testID,
  children,
}) => (
  <div
    role="slider"
    tabIndex={0}
    aria-label={label}
    aria-valuemin={value.now - 1}
    aria-valuenow={value.now}
    aria-valuemax={value.now + 1}
    aria-valuetext={value.text}
    onKeyDown={(event) => {
      const step = KEY_STEPS[event.key];
      if (!step || event.altKey || event.metaKey) return;
      event.preventDefault();
      onStep(step);
    }}
    className={classOf(base.box$raw, baseStyle)}
    style={inlineStyle as CSSProperties}
    data-testid={testID}
  >
    {children}
  </div>
);

/** The page's style sheet dims it while it is pressed. */
export const BoxButton: typeof Native.BoxButton = ({ baseStyle, inlineStyle, label, onPress, testID, children }) => (
  <button
    type="button"
    tabIndex={0}
    aria-label={label}
    onClick={onPress}
    className={`tappable ${classOf(base.box$raw, baseStyle)}`}
    style={inlineStyle as CSSProperties}
    data-testid={testID}
  >
    {children}
  </button>
);
