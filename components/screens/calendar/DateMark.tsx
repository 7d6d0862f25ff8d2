import { StyleSheet } from 'react-native';
import { dayOfMonth } from '@/core/calendar/periods';
import type { Day } from '@/core/time/wall';
import { BoxText } from '@/platform/Box';
import { FONTS, useTheme } from '@/ui/theme';

/** Beyond this, text would burst a seventh of a phone's width. */
export const MOST_TEXT_SCALE = 1.3;

/** A day's number. Today's stands in a solid square. */
export function DateMark({ day, today, faint }: { day: Day; today: boolean; faint?: boolean }) {
  const { accent } = useTheme();
  const inlineStyle = { color: accent[today ? 1 : faint ? 11 : 12], backgroundColor: today ? accent[11] : undefined };
  return (
    <BoxText baseStyle={faint ? styles.faint : styles.strong} inlineStyle={inlineStyle}>
      {dayOfMonth(day)}
    </BoxText>
  );
}

const MARK = {
  minWidth: 24,
  borderRadius: 6,
  overflow: 'hidden',
  fontSize: 13,
  lineHeight: 20,
  textAlign: 'center',
} as const;

const styles = StyleSheet.create({
  faint: { ...MARK, fontFamily: FONTS.regular },
  strong: { ...MARK, fontFamily: FONTS.heading },
});
