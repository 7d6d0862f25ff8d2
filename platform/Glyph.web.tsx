import type * as Native from './Glyph';

// The page's style sheet draws the character, so that it is no part of a control's text.
export const Glyph: typeof Native.Glyph = ({ character, font, size, colour }) => (
  <div
    aria-hidden
    data-glyph={character}
    style={{ fontFamily: font, fontSize: size, width: size, height: size, color: colour }}
  />
);
