// Where the app works round a limit of a library that only shows on a phone.
import { act } from '@testing-library/react-native';
import { field, native, openPlan, press, row, rowIds, screen, textOf, type, wait } from './support';

const hostViews = (matches) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && matches(node.props));

test('a row’s layout that arrives after a search has shrunk the list does no harm', async () => {
  await openPlan(
    ['Roof', 'Walls', 'Floor', 'Door'].map((name) => ({ name })),
    { view: 'tasks' },
  );
  let cell = row('Door');
  while (!(cell.props.onLayout && cell.props.style?.position === 'absolute')) cell = cell.parent;
  const { onLayout } = cell.props;
  await type('Search', 'roof');
  await wait(500);
  expect(rowIds()).toEqual(['Roof']);
  await act(async () => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 10 } } }));
  expect(rowIds()).toEqual(['Roof']);
});

test('VoiceOver’s escape closes a menu, on a view that a phone keeps', async () => {
  await openPlan([{ name: 'Roof' }], { view: 'tasks' });
  await press(/^Update Roof/);
  const [layer] = hostViews((props) => props.onAccessibilityEscape);
  expect([layer.props.collapsable, textOf()]).toEqual([false, expect.stringContaining('On hold')]);
  await act(async () => layer.props.onAccessibilityEscape());
  await wait(1000);
  expect(textOf()).not.toContain('On hold');
});

test('a number pad’s button is in the user’s language', async () => {
  native.localization.getLocales.mockReturnValue([{ languageTag: 'de-DE', languageCode: 'de', regionCode: 'DE' }]);
  await openPlan([{ name: 'Roof' }], { view: 'tasks' });
  await press(row('Roof'));
  expect(field('Dauer').props.inputAccessoryViewButtonLabel).toBe('Fertig');
});
