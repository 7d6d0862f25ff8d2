import { launch, newAccount, PHONE, press, pressBack, TABLET, textOf } from './support';

const VIEWS = {
  Dashboard: 'Next milestone',
  Tasks: 'Sign the lease',
  Gantt: 'Hold a task to link it',
  Calendar: 'March 2027',
  'To Do': 'All collapsed',
  Reports: 'Tasks & Notes',
  'Project settings': 'Time zone',
};

test.each([
  ['a phone', PHONE],
  ['a phone on its side', { width: PHONE.height, height: PHONE.width }],
  ['a tablet', TABLET],
])('every screen of the example project mounts on %s', async (_name, size) => {
  await newAccount();
  await launch({ size });
  expect(textOf()).toContain('No projects yet — create one');
  await press('Open an example project');
  for (const [view, text] of Object.entries(VIEWS)) {
    await press(view);
    expect(textOf()).toContain(text);
  }
});

test('the example opens in the chosen language, and a project is deleted only when confirmed', async () => {
  await newAccount();
  await launch({ size: TABLET });
  await press('Preferences');
  await press('Deutsch');
  await pressBack();
  await press('Beispielprojekt öffnen');
  expect(textOf()).toContain('5 von 19 Aufgaben erledigt');
  await press('Projekte');
  await press('Aktionen für Eröffnung des Eckcafés');
  await press('Löschen');
  await press('Löschen');
  expect(textOf()).toContain('Noch keine Projekte');
  await press('Rückgängig');
  expect(textOf(/^project-row-/)).toContain('19 Aufgaben');
});
