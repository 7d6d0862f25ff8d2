import { find, launch, newAccount, PHONE, press, resize, TABLET, textOf } from './support';

const VIEWS = {
  Dashboard: 'Next milestone',
  Tasks: 'Sign the lease',
  Gantt: 'Quarter',
  Calendar: 'March 2027',
  'To Do': 'Edit',
  Reports: 'Tasks & Notes',
};

test.each([
  ['a phone', PHONE],
  ['a phone on its side', { width: PHONE.height, height: PHONE.width }],
  ['a tablet', TABLET],
])('every screen mounts on %s', async (_name, size) => {
  await newAccount();
  await launch({ size });
  await press('Open an example project');
  for (const [view, text] of Object.entries(VIEWS)) {
    await press(view);
    console.log(view, textOf().slice(0,600));
  }
  console.log(require('./support').screen.queryAllByLabelText(/./).map(v=>v.props['aria-label']??v.props.accessibilityLabel).join('|'));
});
