import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '@/ui/theme';

/** Three bars of a plan. */
export function Logo({ size }: { size: number }) {
  const { accent } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Rect x={2} y={4} width={17} height={6.5} rx={3.25} fill={accent[11]} />
      <Rect x={8} y={12.75} width={22} height={6.5} rx={3.25} fill={accent[8]} />
      <Rect x={14} y={21.5} width={12} height={6.5} rx={3.25} fill={accent[11]} />
    </Svg>
  );
}
