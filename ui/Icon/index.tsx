import { memo } from 'react';
import { Drawing } from '@/platform/Drawing';
import { useTheme } from '../theme';
import * as glyphs from './glyphs';

export type IconName = keyof typeof glyphs;

/** Decoration only: the control round it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  colour,
}: {
  name: IconName;
  size?: number;
  colour?: string;
}) {
  const theme = useTheme();
  return (
    <Drawing size={size} viewBox="0 -960 960 960" paths={[{ d: glyphs[name], fill: colour ?? theme.accent[11] }]} />
  );
});
