import { StyleSheet } from 'react-native';
import { dayOfMonth } from '@/core/calendar/periods';
import type { Day } from '@/core/time/wall';
import { Text } from '@/ui/Text';
import { FONTS, useTheme } from '@/ui/theme';

/** Beyond this, text would burst a seventh of a phone's width. */
export const MOST_TEXT_SCALE = 1.3;

/** A day's number. Today's stands in a solid square. */
export function DateMark({ day, today, faint }: { day: Day; today: boolean; faint?: boolean }) {
  const { accent } = useTheme();
  return (
    <Text
      variant={faint ? 'secondary' : 'chip'}
      tone={today ? 'inverse' : faint ? 'accent' : 'plain'}
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      style={[styles.mark, !faint && styles.strong, today && { backgroundColor: accent[11] }]}
    >
      {dayOfMonth(day)}
    </Text>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 22,
    paddingHorizontal: 2,
    borderRadius: 6,
    overflow: 'hidden',
    fontSize: 13,
    lineHeight: 20,
    textAlign: 'center',
  },
  strong: { fontFamily: FONTS.heading },
});
