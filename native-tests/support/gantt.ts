import { find } from './controls';
import { boxOf } from './layout';
import { touchDown } from './touch';

export const name = (id) => `gantt-name-${id}`;
export const bar = (id) => `gantt-bar-${id}`;

/** A part's box in the area with the bars. */
export function placeOf(testID) {
  const [box, view] = [testID, 'gantt-view'].map((part) => boxOf(find(part), find('gantt')));
  return { ...box, x: box.x - view.x, y: box.y - view.y };
}

/** Drags a grip sideways, slowly enough to be no flick. Gives the finger, which is still down. */
export async function dragGrip(grip, x) {
  const finger = await touchDown(`gantt-grip-${grip}`);
  await finger.moveBy(x, 0);
  return finger;
}
