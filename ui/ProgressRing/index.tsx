import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme';

interface ProgressRingProps {
  percent: number;
  size: number;
  thickness: number;
  children?: ReactNode;
}

/** A progress ring, with its figure inside. */
export function ProgressRing({ percent, size, thickness, children }: ProgressRingProps) {
  const { accent } = useTheme();
  const radius = (size - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: thickness };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing} aria-hidden>
        <Circle {...circle} stroke={accent[5]} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={accent[11]}
            strokeLinecap="round"
            strokeDasharray={[(length * percent) / 100, length]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
