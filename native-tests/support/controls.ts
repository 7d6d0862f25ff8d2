import { fireEvent, screen, within } from '@testing-library/react-native';
import { boxOf, frame, nativeViews } from './layout';
import { wait } from './time';

const PRESS = {
  persist() {},
  nativeEvent: { pageX: 60, pageY: 200 },
  currentTarget: { getBoundingClientRect: () => ({ x: 40, y: 180, width: 44, height: 44 }) },
};

const EVERYWHERE = { includeHiddenElements: true };

/** Whether a screen reader skips a view: under a sheet, in the closed drawer, on a screen beneath, or in a drawing. */
function isHidden(view, outermost) {
  for (let node = view; node && node !== outermost; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    const props = { ...node.props, ...node.props.jestAnimatedProps?.value };
    const hidesAll = props.accessibilityElementsHidden || props.importantForAccessibility === 'no-hide-descendants';
    if (props['aria-hidden'] || hidesAll) return true;
  }
  return false;
}

/** The text in a view, or on the screen, with " | " between the pieces. What is hidden is left out. */
export function textOf(name) {
  const view = name ? find(name) : screen.UNSAFE_root;
  const flat = (node) => (typeof node === 'string' ? node : node.children.map(flat).join(''));
  const texts = within(view).queryAllByText(/\S/, EVERYWHERE);
  return texts
    .filter((text) => !isHidden(text, view))
    .map(flat)
    .join(' | ');
}

/** The last view with this label, test id or text; a view is given back as it is. Only a test id finds a hidden one. */
export function find(name, fits = () => true) {
  if (name.props) return name;
  const all = (query) => screen[query](name, EVERYWHERE).filter(fits);
  const shown = (query) => all(query).findLast((view) => !isHidden(view));
  const view = shown('queryAllByLabelText') ?? all('queryAllByTestId').at(-1) ?? shown('queryAllByText');
  if (!view) throw new Error(`Found no ${name} in: ${textOf()}`);
  return view;
}

/** A task's row in the Task List. */
export const row = (id) => nativeViews(find(`task-row-${id}`)).find(({ props }) => props.role === 'button');

async function fire(name, event, ...values) {
  fireEvent(find(name), event, ...values);
  await wait();
}

export const press = (name) => fire(name, 'press', PRESS);
export const longPress = (name) => fire(name, 'longPress', PRESS);
/** One of the actions that a screen reader offers for a view. */
export const chooseAction = (name, actionName) => fire(name, 'accessibilityAction', { nativeEvent: { actionName } });

export const group = (label) => find(label, ({ props }) => props.role === 'group');
export const field = (label) => find(label, (view) => view.type === 'TextInput');

/** Replaces a field's text, and leaves the field. */
export async function type(label, text) {
  const input = field(label);
  fireEvent(input, 'focus', { nativeEvent: {} });
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur', { nativeEvent: {} });
  await wait();
}

export const typeWithoutLeaving = (label, text) => fire(field(label), 'changeText', text);

/** Types a text, and presses the keyboard's return key. */
export async function enter(label, text) {
  fireEvent.changeText(field(label), text);
  await fire(field(label), 'submitEditing', { nativeEvent: { text } });
}

/** The ids of the Task List's mounted rows, from the top. Recycled rows stand in any order in the tree. */
export const rowIds = () =>
  screen
    .queryAllByTestId(/^task-row-/, EVERYWHERE)
    .sort((a, b) => boxOf(a).y - boxOf(b).y)
    .map(({ props }) => props.testID.slice('task-row-'.length));

/** The text of the newest toast, with its buttons; undefined if none shows. */
export function toast() {
  const view = nativeViews().findLast(({ props }) => props.testID === 'toast');
  return view && textOf(view);
}

/** Tells a list that it has been scrolled to an offset, or through several in one move, in content of this height. */
export async function scrollList(name, offsets, height, restMs?: number) {
  const sizes = { contentSize: { ...frame(), height }, layoutMeasurement: frame() };
  for (const y of [offsets].flat())
    fireEvent.scroll(find(name), { nativeEvent: { contentOffset: { x: 0, y }, ...sizes } });
  await wait(restMs);
}
