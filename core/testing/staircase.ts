import { DAY } from '../time/wall';
import { at, days } from './plans';

/** Elapsed tasks "Task0", "Task1" and so on, each a day after the one before. */
export const staircase = (count) =>
  Array.from({ length: count }, (_, n) => ({
    name: `Task${n}`,
    start: at('2027-03-01') + n * DAY,
    duration: days(3),
    durationMode: 'elapsed',
  }));
