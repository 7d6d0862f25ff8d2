import { expect, test } from 'vitest';
import { readChecklist } from './checklist';

test.each([
  ['[x] z', ['✓ z']],
  ['- [ ] Tent\r\n\r\n- [X] Stove\n[] Map\nRope [x] 2', ['Tent', '✓ Stove', 'Map', 'Rope [x] 2']],
  ['1. [x] Tent\n2. [ ] Stove\n3\t[x] Map', ['✓ Tent', 'Stove', '✓ Map']],
  ['[x] ', ['[x]']],
])('%j is the checklist %j', (typed, items) => {
  expect(readChecklist(typed).map(({ text, done }) => (done ? `✓ ${text}` : text))).toEqual(items);
});
