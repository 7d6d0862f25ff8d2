import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import * as glyphs from './glyphs';

export type IconName = keyof typeof glyphs;

const NO_SHRINK = { flexShrink: 0 };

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
    <Svg width={size} height={size} viewBox="0 -960 960 960" style={NO_SHRINK} aria-hidden>
      <Path d={glyphs[name]} fill={colour ?? theme.accent[11]} />
    </Svg>
  );
});
