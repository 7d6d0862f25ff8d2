import { fireEvent, isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { nativeViews } from './layout';
import { wait } from './time';

const PRESS = {
  persist() {},
  nativeEvent: { pageX: 60, pageY: 200 },
  currentTarget: { getBoundingClientRect: () => ({ x: 40, y: 180, width: 44, height: 44 }) },
};

/** All the text in a view, or on the screen, with " | " between the pieces. What a sheet covers is left out. */
export function textOf(view = screen.UNSAFE_root) {
  const flat = (node) => (typeof node === 'string' ? node : node.children.map(flat).join(''));
  const includeHiddenElements = isHiddenFromAccessibility(view);
  return within(view).queryAllByText(/\S/, { includeHiddenElements }).map(flat).join(' | ');
}

/** The last view with this label, test id or text. A label or a text under a sheet is not found. */
export function find(name, fits = () => true) {
  if (name.props) return name;
  for (const query of ['queryAllByLabelText', 'queryAllByTestId', 'queryAllByText']) {
    const view = screen[query](name).findLast(fits);
    if (view) return view;
  }
  // Drawings are hidden from screen readers.
  const drawn = screen.queryAllByTestId(name, { includeHiddenElements: true }).findLast(fits);
  if (drawn) return drawn;
  throw new Error(`Found no ${name} in: ${textOf()}`);
}

async function fire(name, event, ...values) {
  fireEvent(find(name), event, ...values);
  await wait();
}

export const press = (name) => fire(name, 'press', PRESS);
export const longPress = (name) => fire(name, 'longPress', PRESS);
/** One of the actions that a screen reader offers for a view. */
export const chooseAction = (name, actionName) => fire(name, 'accessibilityAction', { nativeEvent: { actionName } });

export const field = (label) => find(label, (view) => view.type === 'TextInput');

/** Replaces a field's text, and leaves the field. */
export async function type(label, text) {
  const input = field(label);
  fireEvent(input, 'focus', { nativeEvent: {} });
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur', { nativeEvent: {} });
  await wait();
}

/** The text of the newest toast, with its buttons; undefined if none shows. */
export function toast() {
  const view = nativeViews().findLast(({ props }) => props.testID === 'toast');
  return view && textOf(view);
}
