import { amber, blue, brown, crimson, cyan, grass, gray, indigo, orange, plum, tomato, violet } from '@radix-ui/colors';
import type { Status } from './records';

/** The colours on offer for tasks and resources. */
export const PALETTE = {
  violet: violet.violet9,
  orange: orange.orange9,
  cyan: cyan.cyan9,
  crimson: crimson.crimson9,
  indigo: indigo.indigo9,
  brown: brown.brown9,
  plum: plum.plum9,
  tomato: tomato.tomato9,
  grass: grass.grass9,
  blue: blue.blue9,
  amber: amber.amber9,
  gray: gray.gray9,
} as const;

export const STATUS_COLOURS: Record<Status, string> = {
  notStarted: PALETTE.gray,
  inProgress: PALETTE.blue,
  onHold: PALETTE.amber,
  complete: PALETTE.grass,
};

export const taskColour = (task: { colour: string | null; status: Status }): string =>
  task.colour ?? STATUS_COLOURS[task.status];

/** The first of the least used colours. */
export function nextResourceColour(resources: readonly { colour: string }[]): string {
  const uses = (colour: string) => resources.filter((resource) => resource.colour === colour).length;
  return Object.values(PALETTE).reduce((best, colour) => (uses(colour) < uses(best) ? colour : best));
}
