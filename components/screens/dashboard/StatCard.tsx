import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/platform/text-size';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface Props {
  figure: string;
  caption: string;
  detail?: string;
  mark?: ReactNode;
  /** Shows the figure as a warning. */
  alarming?: boolean;
  /** Takes a whole row. */
  full?: boolean;
  /** Three fit in a phone's row. */
  narrow?: boolean;
  onPress?(): void;
}

/** For a caption's longest word. It grows with the text, up to twice, which a small phone still has room for. */
const MIN_WIDTH = 95;

/** A figure over its caption. With `onPress`, it opens what it counts. */
export function StatCard({ figure, caption, detail, mark, alarming, full, narrow, onPress }: Props) {
  const theme = useTheme();
  const fontScale = useFontScale();
  const hue = alarming ? 'danger' : 'accent';
  const content = (
    <>
      <View style={styles.top}>
        {mark}
        <Text variant="title" tone={alarming ? 'danger' : 'plain'} style={styles.figure}>
          {figure}
        </Text>
        {onPress && <Icon name="chevronRight" size={20} colour={theme[hue][11]} />}
      </View>
      <Text variant="secondary" tone={hue}>
        {detail ? `${caption}\n${detail}` : caption}
      </Text>
    </>
  );
  const style = [
    styles.card,
    full && styles.full,
    narrow && [styles.narrow, { flexBasis: 100 * fontScale }],
    { minWidth: MIN_WIDTH * Math.min(fontScale, 2), borderColor: theme[hue][5] },
  ];
  if (!onPress) return <View style={[style, { backgroundColor: theme.accent[2] }]}>{content}</View>;
  return (
    <Touchable aria-label={`${caption}: ${figure}`} hue={hue} step={2} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

export const StatGrid = ({ children }: { children: ReactNode }) => <View style={styles.grid}>{children}</View>;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexGrow: 1, flexBasis: '40%', padding: 15, gap: 2, borderWidth: 1, borderRadius: 20 },
  narrow: { paddingRight: 8 },
  full: { flexBasis: '100%' },
  top: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  figure: { flex: 1 },
});
