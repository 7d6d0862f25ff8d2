import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GrowIn } from '../Overlay/GrowIn';
import { OVERLAY_SHADOW, useTheme } from '../theme';

const MARGIN = 15;

interface Props {
  width: number;
  /** Hangs from the top, so that controls stay where they are when the card grows. */
  hanging?: boolean;
  children: ReactNode;
}

export function CentredCard({ width, hanging, children }: Props) {
  const { accent } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.room,
        hanging && styles.hanging,
        {
          paddingTop: insets.top + MARGIN,
          paddingBottom: insets.bottom + MARGIN,
          paddingHorizontal: Math.max(insets.left, insets.right, MARGIN),
        },
      ]}
    >
      {hanging && <View style={styles.headroom} />}
      <GrowIn style={[styles.card, { maxWidth: width, backgroundColor: accent[2], borderColor: accent[5] }]}>
        {children}
      </GrowIn>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  hanging: { justifyContent: 'flex-start' },
  headroom: { height: '7%', flexShrink: 100_000, pointerEvents: 'none' },
  card: { width: '100%', flexShrink: 1, paddingTop: 12, borderRadius: 32, borderWidth: 1, boxShadow: OVERLAY_SHADOW },
});
