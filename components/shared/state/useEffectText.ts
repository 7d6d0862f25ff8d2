import type { Effect, FinishChange } from '@/core/edits/plan-edit';
import { useFormats, useMessages } from '@/i18n';
import { scheduleMessages } from '@/i18n/messages/schedule';

/** The parts that there are, in one line. Undefined if there is none. */
export const joinParts = (...parts: (string | false | undefined)[]): string | undefined =>
  parts.filter(Boolean).join(' · ') || undefined;

/** Words for what an edit does to the schedule: "3 tasks follow · Finish 22 → 28 Apr". */
export function useEffectText() {
  const t = useMessages(scheduleMessages);
  const formats = useFormats();
  const finishText = (change: FinishChange) => t.finishMoves(formats.endChange(change.from, change.to));
  const describe =
    (followersText: (count: number) => string) =>
    ({ followers = 0, stoppedAt, finish }: Partial<Effect>) =>
      joinParts(
        stoppedAt?.[0] && t.waitsFor(stoppedAt[0].name),
        followers > 0 && followersText(followers),
        finish && finishText(finish),
      );
  /** A change of the calendar counts every task with other dates, as its preview does. */
  const result = ({ tasksMoved, ...effect }: Partial<Effect> & { tasksMoved?: number }) =>
    tasksMoved === undefined
      ? describe(t.followed)(effect)
      : describe(t.haveNewDates)({ ...effect, followers: tasksMoved });
  return { finish: finishText, preview: describe(t.willFollow), result };
}
