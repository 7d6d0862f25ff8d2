import { launch, newAccount, PHONE, press, TABLET, textOf } from './support';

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
