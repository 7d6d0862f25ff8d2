import { amber, amberDark, blue, blueDark, mint, mintDark, red, redDark } from '@radix-ui/colors';

/** 1 content, 2 shell and sheets, 3–5 controls at rest, hovered and pressed, 9 solid, 11 titles and icons, 12 text. */
export type ColourScale = Record<1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12, string>;

export type Hue = 'accent' | 'select' | 'danger' | 'warn';

export interface Theme extends Record<Hue, ColourScale> {
  dark: boolean;
}

const scale = (steps: Record<string, string>) =>
  Object.fromEntries(Object.values(steps).map((colour, index) => [index + 1, colour])) as ColourScale;

export const LIGHT: Theme = {
  dark: false,
  accent: scale(mint),
  select: scale(blue),
  danger: scale(red),
  warn: scale(amber),
};

export const DARK: Theme = {
  dark: true,
  accent: scale(mintDark),
  select: scale(blueDark),
  danger: scale(redDark),
  warn: scale(amberDark),
};

/** A hex colour with an opacity from 0 to 1. */
export function translucent(hex: string, opacity: number): string {
  const full = hex.length === 4 ? hex.replace(/[\da-f]/gi, '$&$&') : hex;
  return full + (0x100 + Math.round(opacity * 0xff)).toString(16).slice(1);
}
