import { expect, test } from 'vitest';
import { hasHermes, runOnHermes } from '../testing/hermes.mjs';
import { cases } from '../testing/worked-cases';

test.skipIf(!hasHermes)('the 300 worked cases hold on Hermes, the engine of the phone apps', () => {
  const source = `import { cases, scheduleCase } from '../testing/worked-cases'; print(JSON.stringify(cases.map(scheduleCase)));`;
  const zones = [...new Set(cases.map(({ project }) => project.timeZone))];
  expect(runOnHermes(source, import.meta.dirname, zones)).toEqual(cases.map(({ expected }) => expected));
});
