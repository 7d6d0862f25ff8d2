import type * as Native from './Drawing';

const NO_SHRINK = { flexShrink: 0 };

// Lists mount these by the hundred, and react-native-svg's web components cost several times the bare elements.
export const Drawing: typeof Native.Drawing = ({ size, height = size, viewBox, paths }) => (
  <svg
    width={size}
    height={height}
    viewBox={viewBox}
    strokeLinecap="round"
    strokeLinejoin="round"
    style={NO_SHRINK}
    aria-hidden
  >
    {paths.map((path, index) => (
      <path key={index} {...path} />
    ))}
  </svg>
);
