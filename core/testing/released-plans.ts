import { wallIso } from '../time/iso';
import samples from '../migrations/samples/schema-1.json';

/**
 * Random plans as version 0.1 stored them (`records`), with edits that it queued on top (`queue`), and the tasks that
 * it showed before and after those (`dates`, `datesAfterQueue`), in the form of `linesOf`.
 */
export const releasedPlans = samples;

export const linesOf = ({ tasks }) =>
  tasks.map(({ id, start, end, parentId, status, percent, resourceIds }) =>
    [id, wallIso(start), wallIso(end), parentId, status, percent, resourceIds.join()].join(' '),
  );
