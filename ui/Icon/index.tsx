import { memo } from 'react';
import { Glyph } from '@/platform/Glyph';
import { FONTS, useTheme } from '../theme';
import { CHARACTERS, type IconName } from './symbols';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decoration only: the control round it carries the label. */
export const Icon = memo(function Icon({ name, size = 24, colour }: IconProps) {
  const { accent } = useTheme();
  return <Glyph character={CHARACTERS[name]} font={FONTS.icons} size={size} colour={colour ?? accent[11]} />;
});
