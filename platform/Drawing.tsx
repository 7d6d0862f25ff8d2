import Svg, { Path } from 'react-native-svg';

export interface DrawingPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

interface DrawingProps {
  /** Its width and, unless that is given, its height. */
  size: number;
  height?: number;
  viewBox: string;
  paths: readonly DrawingPath[];
}

const NO_SHRINK = { flexShrink: 0 };

/** A small picture, such as an icon. Screen readers pass over it. */
export function Drawing({ size, height = size, viewBox, paths }: DrawingProps) {
  return (
    <Svg
      width={size}
      height={height}
      viewBox={viewBox}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={NO_SHRINK}
      aria-hidden
    >
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}
