import Svg, { Path } from 'react-native-svg';

export interface DrawingPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

const NO_SHRINK = { flexShrink: 0 };

/** A small square picture, such as an icon. Screen readers pass over it. */
export function Drawing({ size, viewBox, paths }: { size: number; viewBox: string; paths: readonly DrawingPath[] }) {
  return (
    <Svg
      width={size}
      height={size}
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
