import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCalendar, specialDayAt } from './calendar';

const WEEK = { timeZone: 'UTC', workDays: [1, 2, 3, 4, 5], workStart: '09:00', workEnd: '17:00' };

test('of overlapping ranges a day goes to one that is off, then to the shortest, then to the first by name', () => {
  const anyRanges = fc.array(fc.tuple(fc.nat(20), fc.nat(10), fc.boolean()), { maxLength: 9 });
  fc.assert(
    fc.property(anyRanges, (list) => {
      const ranges = list.map(([from, more, working], n) => ({ name: `${n}`, from, to: from + more, working }));
      const ranked = ranges.toSorted((a, b) => a.working - b.working || a.to - a.from - (b.to - b.from));
      const calendar = createCalendar(WEEK, ranges);
      const days = Array.from({ length: 33 }, (_, n) => n - 1);
      expect(days.map((day) => specialDayAt(calendar, day))).toEqual(
        days.map((day) => ranked.find(({ from, to }) => from <= day && day <= to)),
      );
    }),
  );
});
