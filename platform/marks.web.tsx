import type { CSSProperties } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type * as Native from './marks';
import { scaledText } from './text-size';

// Plain elements: React Native for Web's View and Text each run a dozen hooks that a drawing has no use for.

/** Hidden overflow would make each text a scroll container with a layer of its own. */
const CLIPPED = { overflow: 'clip', minWidth: 0 };

const base = StyleSheet.create({
  box: { display: 'flex', flexDirection: 'column', boxSizing: 'border-box', borderWidth: 0, borderStyle: 'solid' },
  words: { whiteSpace: 'pre', boxSizing: 'border-box' } as TextStyle,
  1: { ...CLIPPED, whiteSpace: 'nowrap', textOverflow: 'ellipsis' } as unknown as TextStyle,
  2: {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: 2,
    ...CLIPPED,
    overflowWrap: 'anywhere',
  } as unknown as TextStyle,
});

/** On the web, StyleSheet is also the function that turns styles into class names. */
const classOf = (...styles: object[]) => (StyleSheet as unknown as (styles: object[]) => [string])(styles)[0];

/** A text's own style, at the size that the user has set. */
function sized(look: TextStyle, place?: Native.Placement): CSSProperties {
  const scaled = scaledText(look);
  if (scaled === look) return place as CSSProperties;
  const { fontSize, lineHeight } = StyleSheet.flatten(scaled);
  return { ...place, fontSize, lineHeight: lineHeight && `${lineHeight}px` } as CSSProperties;
}

export const Box: typeof Native.Box = ({ look, place, testID, children }) => (
  <div className={classOf(base.box, look)} style={place as CSSProperties} data-testid={testID}>
    {children}
  </div>
);

export const Words: typeof Native.Words = ({ look, place, lines, testID, children }) => (
  <div className={classOf(base[lines ?? 'words'], look)} style={sized(look, place)} data-testid={testID}>
    {children}
  </div>
);

export const Control: typeof Native.Control = ({ look, place, label, checked, onAction, testID, children }) => (
  <div
    role={checked === undefined ? 'button' : 'checkbox'}
    tabIndex={0}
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
    className={classOf(base.box, look)}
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
    className={`tappable ${classOf(base.box, look)}`}
    style={place as CSSProperties}
    data-testid={testID}
  >
    {children}
  </button>
);
