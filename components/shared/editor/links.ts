import { waitItems, type WaitItem } from '@/core/edits/waits';
import type { Edge } from '@/core/model/records';
import { gapOf, ownStart, startAfterWaits } from '@/core/plan/dependencies';
import type { Gap } from '@/core/plan/gap';
import { findTask, type Task } from '@/core/plan/plan';
import type { Calendar } from '@/core/time/calendar';
import { unitMinutes } from '@/core/time/duration';
import { useFormats, useMessages, type Formats } from '@/i18n';
import { linkMessages } from '@/i18n/messages/links';
import type { Schedule } from './useSchedule';

/** How a task stands to another, whether that is its parent or a task that it waits for. */
export interface ShownLink extends Gap {
  readonly other: Task;
  /** The edge of the task itself that the link bears on. */
  readonly sets: Edge;
}

export function parentLinkOf({ plan, task, patch, after }: Schedule): ShownLink | undefined {
  const other = findTask(plan, patch.parentId === undefined ? task.parentId : patch.parentId);
  if (!other) return undefined;
  const measured = after.task.parentId === other.id ? gapOf(after.plan, after.task) : null;
  const { follows = 'end', value = 0, unit = 'day', mode = after.task.durationMode } = measured ?? {};
  const { gap } = patch;
  return {
    other,
    sets: 'start',
    follows: patch.follows ?? follows,
    value: gap?.value ?? value,
    unit: gap?.unit ?? unit,
    mode: gap?.mode ?? mode,
  };
}

export const waitsIn = ({ plan, task, form }: Schedule): readonly WaitItem[] =>
  form.waits?.to ?? waitItems(plan, task.id);

/** Undefined if the task that is waited for has been deleted elsewhere. */
export function waitLinkOf(
  { plan }: Pick<Schedule, 'plan'>,
  { fromId, kind, lagValue, lagUnit, lagMode }: WaitItem,
): ShownLink | undefined {
  const other = findTask(plan, fromId);
  const [follows, sets] = [kind[0] === 'F' ? 'end' : 'start', kind[1] === 'F' ? 'end' : 'start'] as const;
  return other && { other, follows, sets, value: lagValue, unit: lagUnit, mode: lagMode };
}

export function changeWaits(
  { plan, task, setForm }: Schedule,
  change: (waits: readonly WaitItem[]) => WaitItem[],
): void {
  setForm((form) => {
    const from = form.waits?.from ?? waitItems(plan, task.id);
    return { ...form, waits: { from, to: change(form.waits?.to ?? from) } };
  });
}

/** The start that each link would give, were it the only one. A new task that cannot be saved has none. */
export function allowedStarts({ after: { plan, task } }: Schedule) {
  const waits = plan.outline.waits[plan.outline.indexOf.get(task.id) ?? -1];
  return {
    byParent: waits && ownStart(plan, task),
    byWait: new Map(waits?.map((wait) => [wait.link.id, startAfterWaits(plan, task, [wait])])),
  };
}

/** "2 days after Walls ends" */
export function useLinkText(): (link: ShownLink) => string {
  const t = useMessages(linkMessages);
  const formats = useFormats();
  return ({ other, follows, sets, value, unit, mode }) => {
    if (Number.isNaN(value)) return other.name;
    const length = formats.duration(Math.abs(value), unit);
    const distance = mode === 'elapsed' ? t.elapsed(length) : length;
    const text =
      value === 0 ? t.at[follows](other.name) : t[value < 0 ? 'before' : 'after'][follows](distance, other.name);
    return sets === 'end' ? t.forEnd(text) : text;
  };
}

/** "2.5 days". It is rounded down, so that it never promises too much. */
export function slackText(formats: Formats, calendar: Calendar, minutes: number): string {
  const sizeOf = (unit: 'day' | 'hour' | 'min') => minutes / unitMinutes(calendar, unit, 'working');
  const unit = sizeOf('day') >= 1 ? 'day' : sizeOf('hour') >= 1 ? 'hour' : 'min';
  return formats.duration(Math.floor(sizeOf(unit) * 10) / 10, unit);
}
