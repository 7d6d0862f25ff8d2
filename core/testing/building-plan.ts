import { DAY } from '../time/wall';
import { at, days, hours } from './plans';

const JOBS = [
  'Survey and set out',
  'Frame the partitions',
  'First fix: wiring, data and the fire alarm loop',
  'Plumbing',
  'Inspect and sign off',
  'Plaster and let dry',
  'Agree the finishes with the tenant’s architect and order samples',
  'Lay the floor',
  'Paint',
  'Hand over',
];
const NOTES = [
  'Access is through the loading bay, from 07:30. Book the hoist a day ahead.',
  'The drawings were revised after the last site meeting. Check the position of the risers against revision C before cutting, and tell the site manager of any difference over 10 mm.\nKeys are at reception.',
];
const ITEMS = [
  'Confirm the delivery date',
  'Protect the stairs',
  'Photograph the work',
  'Update the drawings',
  'Clear up',
];

/** Tasks for `planWith`: the same ten jobs for unit after unit, over the same months whatever the count. */
export function buildingTasks(count) {
  return Array.from({ length: count }, (_, n) => {
    const [unit, job] = [Math.floor(n / 10), n % 10];
    const day = Math.floor((unit * 1100) / count) + job * 6;
    const percent = Math.min(100, Math.max(0, (75 - day) * 5));
    const items = job % 3 === 1 ? ITEMS.slice(0, 2 + (unit % 4)) : [];
    return {
      id: `t${n}`,
      name: `Unit ${unit + 1}.${job + 1} ${JOBS[job]}`,
      notes: NOTES[n % 5] ?? '',
      start: at('2027-01-04 09:00') + day * DAY,
      duration: job === 4 ? hours(3) : days(3 + ((n * 7) % 5)),
      milestone: job === 9,
      percent,
      ...(n % 23 === 22 && percent < 100 && { status: 'onHold' }),
      parentId: job ? `t${n - 1}` : undefined,
      todos: items.map((text, index) => ({ text, done: (index + 1) / items.length <= percent / 100 })),
    };
  });
}
