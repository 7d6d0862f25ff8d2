import type { BatchReport } from '@/core/edits/batch';
import type { Task } from '@/core/plan/plan';
import { dayOf } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { scheduleMessages } from '@/i18n/messages/schedule';
import { joinParts, useEffectText } from '@/components/shared/state/useEffectText';
import { partlyChanged } from './exceptions';

/** The day on which an edit makes several tasks start that did not start together before. */
function stackedOn(tasks: readonly Task[], { spanOf }: BatchReport): number | undefined {
  const after = new Set(tasks.map(({ id }) => dayOf(spanOf(id)!.start)));
  return after.size === 1 && new Set(tasks.map(({ start }) => dayOf(start))).size > 1 ? [...after][0] : undefined;
}

/** "9 tasks change · 2 skipped · Finish 22 → 28 Apr". `completedLeft` counts the completed tasks that are held. */
export function usePreviewText(): (tasks: readonly Task[], report: BatchReport, completedLeft: number) => string {
  const t = useMessages(batchMessages);
  const schedule = useMessages(scheduleMessages);
  const formats = useFormats();
  const effectText = useEffectText();
  return (tasks, report, completedLeft) => {
    const { changed, skipped, leftOut, completedMoved, stayedBehind } = report;
    const stackDay = stackedOn(tasks, report);
    return (
      joinParts(
        changed > 0 && t.willChange(changed),
        skipped.length > 0 && t.willSkip(skipped.length),
        stackDay !== undefined && t.allStartOn(formats.date(stackDay)),
        completedMoved > 0 && schedule.completedWillMove(completedMoved),
        completedLeft > 0 && schedule.completedStay(completedLeft),
        stayedBehind > 0 && t.stayBehind(stayedBehind),
        effectText.preview(report),
        leftOut.length > 0 && t.partly(partlyChanged(report)),
      ) ?? t.noChange
    );
  };
}
