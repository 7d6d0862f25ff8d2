import { expect, test } from 'vitest';
import { addTypedTasks } from '../edits/add-typed';
import { after, datesOf, days, hours, planWith, testContext } from '../testing/plans';
import { tagSuggestions } from './tags';
import { readTaskLine } from './task-line';

const plan = planWith([{ name: 'Dig' }], {
  phases: ['First fix', '2', '3 Roof'],
  resources: ['Ana', 'Ana Silva', 'Électricien'],
});
const read = (text, locale = 'en') => readTaskLine(text, locale, plan);

test.each([
  ['Paint, 3d @ana #first fix', 'Paint', days(3), ['@Ana', '#First fix']],
  ['Paint @Ana Silva @electricien, 3d', 'Paint', days(3), ['@Ana Silva', '@Électricien']],
  ['Paint, @Ana, 3d', 'Paint', days(3), ['@Ana']],
  ['@Ana paints the hall', 'paints the hall', undefined, ['@Ana']],
  ['Tile @Site_manager #Finishes #snags', 'Tile #snags', undefined, ['@Site manager (new)', '#Finishes (new)']],
  ['Slates #3 Roof', 'Slates', undefined, ['#3 Roof']],
])('%s has tags', (text, name, duration, tags) => {
  const line = read(text);
  expect([line.name, line.duration]).toEqual([name, duration]);
  expect(line.tags.map((tag) => tag.mark + tag.name + (tag.id ? '' : ' (new)'))).toEqual(tags);
});

test.each([
  'Mail ana@example.com',
  'Snag #2',
  'Lock #B12',
  'Pour @ 5',
  'Call @5pm',
  'See @example.com',
  'Learn C#',
  'Plot #',
])('%s stays text', (text) => expect(read(text)).toEqual({ name: text }));

test.each([
  ['1,000h', 'en', 1000],
  ['1,250.5h', 'en', 1250.5],
  ['1.250h', 'en', 1.25],
  ['1,5h', 'en', 1.5],
  ['0,125h', 'en', 0.125],
  ['1.250h', 'de', 1250],
  ['1,250h', 'de', 1.25],
  ['1,000h', 'es', 1000],
])('%s in %s is %d hours', (text, locale, value) => {
  expect(read(`Task, ${text}`, locale)).toEqual({ name: 'Task', duration: hours(value) });
});

test('a tag at the end of the text is completed from the known names', () => {
  const completions = (text) => tagSuggestions(text, plan).map(({ completed }) => completed);
  expect(completions('Wire @ele')).toEqual(['Wire @Électricien ']);
  expect(completions('Wire @Ana')).toEqual(['Wire @Ana Silva ']);
  expect(completions('Wire #')).toHaveLength(3);
  expect(['ana@', 'Pour @ ', 'Wire @Ana, 3'].flatMap(completions)).toEqual([]);
});

test('a new name of several words is offered whole', () => {
  const [{ name, completed }] = tagSuggestions('Screed #Level 2', plan);
  expect([name, read(completed)]).toEqual(['Level 2', { name: 'Screed', tags: [{ mark: '#', name: 'Level 2' }] }]);
  expect(['Ask @Ana about tiles', 'Snag #2 again', 'Tile #Hall'].flatMap((text) => tagSuggestions(text, plan))).toEqual(
    [],
  );
});

test('typed lines make each new name once, and can form a chain', () => {
  const lines = ['Pour, 2d @Mason #Shell', 'Walls @mason @Ana'].map((text) => read(text));
  const next = after(
    plan,
    addTypedTasks(plan, lines, testContext('mason', 'shell', 'Pour', 'Walls'), { afterId: 'Dig' }),
  );
  expect(next.tasks.slice(1)).toMatchObject([
    { parentId: 'Dig', phaseId: 'shell', resourceIds: ['mason'] },
    { parentId: 'Pour', phaseId: 'shell', resourceIds: expect.arrayContaining(['mason', 'Ana']) },
  ]);
  expect([next.phases.at(-1).name, next.resources.length]).toEqual(['Shell', 4]);
  expect(datesOf(next, 'Walls')[0]).toBe('2027-03-04 09:00');
  expect(addTypedTasks(plan, [read(`A @${'x'.repeat(61)}`)], testContext()).problems[0].code).toBe('tooLong');
});
