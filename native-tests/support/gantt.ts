import { find } from './controls';
import { boxOf, frame, PHONE, TABLET } from './layout';
import { touchDown } from './touch';

export const name = (id) => `gantt-name-${id}`;
export const bar = (id) => `gantt-bar-${id}`;

/** For `test.each`: a phone and, in the wide run, a tablet. */
export const DEVICES = [['a phone', PHONE], ...(process.env.WIDE_TESTS ? [['a tablet', TABLET]] : [])];

/** A part's box in the area with the bars. */
export function placeOf(testID) {
  const [box, view] = [testID, 'gantt-view'].map((part) => boxOf(find(part), find('gantt')));
  return { ...box, x: box.x - view.x, y: box.y - view.y };
}

/** Of the area with the bars. On a tablet, the sidebar and the names leave it this much. */
export const viewWidth = () => (frame().width === TABLET.width ? 696 : 258);

/** Drags a grip sideways, slowly enough to be no flick. Gives the finger, which is still down. */
export async function dragGrip(grip, x) {
  const finger = await touchDown(`gantt-grip-${grip}`);
  await finger.moveBy(x, 0);
  return finger;
}
