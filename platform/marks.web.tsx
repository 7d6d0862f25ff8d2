import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { clampedTo, cssOf } from './css.web';
import type * as Native from './marks';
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
  words$raw: { whiteSpace: 'pre', boxSizing: 'border-box' } as TextStyle,
});

const classOf = (...styles: StyleProp<TextStyle>[]) => cssOf(styles)[0];

/** A text's own style, at the size that the user has set. */
function sized(look: StyleProp<TextStyle>, place?: Native.Placement): CSSProperties {
  const scaled = scaledText(look);
  if (scaled === look) return place as CSSProperties;
  const { fontSize, lineHeight } = StyleSheet.flatten(scaled);
  return { ...place, fontSize, lineHeight: lineHeight && `${lineHeight}px` } as CSSProperties;
}

export const Box: typeof Native.Box = ({ look, place, testID, children }) => (
  <div className={classOf(base.box$raw, look)} style={place as CSSProperties} data-testid={testID}>
    {children}
  </div>
);

export const Words: typeof Native.Words = ({ look, place, lines, testID, children }) => (
  <div
    className={classOf(lines ? clampedTo(lines) : base.words$raw, look)}
    style={sized(look, place)}
    data-testid={testID}
  >
    {children}
  </div>
);

export const Control: typeof Native.Control = ({
  look,
  place,
  label,
  checked,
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
    // A click that no pointer made comes from a screen reader.
    onClick={(event) => event.detail === 0 && onAction('activate')}
    onKeyDown={(event) => {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      event.preventDefault();
      onAction('activate');
    }}
    onFocus={(event) => event.target.matches(':focus-visible') && onAction('focus')}
    className={classOf(base.box$raw, look)}
    style={place as CSSProperties}
    data-testid={testID}
  >
    {children}
  </div>
);

/** The page's style sheet dims it while it is pressed. */
export const Tappable: typeof Native.Tappable = ({ look, place, label, onPress, testID, children }) => (
  <button
    type="button"
    tabIndex={0}
    aria-label={label}
    onClick={onPress}
    className={`tappable ${classOf(base.box$raw, look)}`}
    style={place as CSSProperties}
    data-testid={testID}
  >
    {children}
  </button>
);
