import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/ui/theme';

const ROW = 46;
const BAR = 24;
const GRID = [20, 80, 140, 200, 260, 320, 380];
/** Each bar's start, length, and the share of it that is done. */
const BARS = [
  [20, 110, 1],
  [80, 150, 1],
  [140, 130, 0.65],
  [170, 170, 0.3],
  [230, 100, 0],
] as const;

/** A small Gantt chart that ends in a milestone. */
export function SignInArt() {
  const { accent } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 310" aria-hidden>
      {GRID.map((x) => (
        <Line key={x} x1={x} x2={x} y1={0} y2={310} stroke={accent[5]} />
      ))}
      {BARS.map(([x, width], row) => (
        <Rect key={x} x={x} y={26 + row * ROW} width={width} height={BAR} rx={BAR / 2} fill={accent[7]} />
      ))}
      {BARS.map(([x, width, done], row) => (
        <Rect key={x} x={x} y={26 + row * ROW} width={width * done} height={BAR} rx={BAR / 2} fill={accent[11]} />
      ))}
      <Path
        d="M350 254l14 14-14 14-14-14z"
        fill={accent[11]}
        stroke={accent[11]}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
