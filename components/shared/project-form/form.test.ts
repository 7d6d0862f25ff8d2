import { expect, test } from 'vitest';
import { saveSettings } from '@/core/edits/project';
import { after, planWith, specialDay } from '@/core/testing/plans';
import { dayIso } from '@/core/time/iso';
import { openingForm, settingsPatch } from './form';

const full = planWith([], { specialDays: Array.from({ length: 1000 }, (_, n) => ({ from: dayIso(21_000 + n) })) });
const opening = openingForm(full);
const saving = (specialDays) => saveSettings(full, settingsPatch(full, opening, { ...opening, specialDays }));
const extra = specialDay({ from: '2040-01-02' });

test('the 1,001st special day is refused', () => {
  expect(saving([...full.specialDays, extra]).problems).toMatchObject([
    { field: 'specialDays', code: 'tooManySpecialDays' },
  ]);
});

test('among 1,000 special days, one is renamed, one removed and one added, and no other is written', () => {
  const [first, , ...rest] = full.specialDays;
  const outcome = saving([...rest, { ...first, name: 'Fair' }, extra]);
  expect(outcome.changes).toHaveLength(3);
  const { specialDays } = after(full, outcome);
  expect([specialDays.length, specialDays[0].name, specialDays.at(-1).id]).toEqual([1000, 'Fair', extra.id]);
});
