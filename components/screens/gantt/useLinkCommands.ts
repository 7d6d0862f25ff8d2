import { useState } from 'react';
import { linkTasks, RIGHT_AFTER } from '@/core/edits/links';
import { saveTask } from '@/core/edits/save-task';
import { restorePlacement, withdrawWait } from '@/core/edits/take-back-link';
import { addWait, waitItems } from '@/core/edits/waits';
import { findTask, type Plan, type Task, type TaskRecord } from '@/core/plan/plan';
import { dayOf } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { isolated } from '@/i18n/direction';
import { ganttMessages } from '@/i18n/messages/gantt';
import { linkMessages } from '@/i18n/messages/links';
import { haptics } from '@/platform/haptics';
import { thisDevice } from '@/store/device';
import { ask } from '@/ui/Confirm';
import type { ToastOptions } from '@/ui/Toast';
import { useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { joinParts, useEffectText } from '@/components/shared/state/useEffectText';

export type ShowResult = (result: ToastOptions) => void;

export interface LinkCommands {
  /** If the task has a parent, it asks whether to replace that or to wait for both. */
  link(parentId: string, childId: string, show: ShowResult): void;
  /** Links, or takes the link away. One made since `forgetLinks` is taken back, with all that it changed. */
  toggleLink(parentId: string, childId: string, show: ShowResult): void;
  unlink(childId: string, show: ShowResult): void;
  forgetLinks(): void;
}

/** Whether a task is another's child, or waits for it. */
export const follows = (plan: Plan, task: Task, otherId: string): boolean =>
  task.parentId === otherId || waitItems(plan, task.id).some(({ fromId }) => fromId === otherId);

export function useLinkCommands(): LinkCommands {
  const t = useMessages(ganttMessages);
  const links = useMessages(linkMessages);
  const formats = useFormats();
  const effectText = useEffectText();
  const project = useProject();
  const apply = useApply();
  const [made] = useState(() => ({ formerRecords: new Map<string, TaskRecord>(), waitIds: new Set<string>() }));
  const taskOf = (id: string | null) => findTask(project.plan, id);
  const nameOf = (id: string) => isolated(taskOf(id)?.name ?? '');

  function makeChild(parentId: string, childId: string, show: ShowResult): void {
    const child = taskOf(childId);
    const rightAfter = () => linkTasks(project.plan, parentId, [childId], RIGHT_AFTER);
    const preview = rightAfter();
    const wouldMove = preview.ok && child?.status !== 'complete' && preview.spanOf(childId)?.start !== child?.start;
    const onPress = () => apply(rightAfter(), t.startsRightAfter(nameOf(parentId), nameOf(childId)), { show });
    const options = {
      detail: child?.parentId ? t.replaced(nameOf(child.parentId)) : undefined,
      action: wouldMove ? { label: links.startRightAfter, onPress } : undefined,
      show,
    };
    if (!apply(linkTasks(project.plan, parentId, [childId]), t.linked(nameOf(parentId), nameOf(childId)), options))
      return;
    haptics.complete();
    made.formerRecords.set(childId, child!.record);
  }

  function link(parentId: string, childId: string, show: ShowResult): void {
    const child = taskOf(childId);
    if (child?.parentId === parentId) return;
    const waitId = thisDevice.newId();
    const waiting = () => addWait(project.plan, waitId, parentId, childId);
    if (!child?.parentId || !linkTasks(project.plan, parentId, [childId]).ok) return makeChild(parentId, childId, show);

    const [name, parent, former] = [nameOf(childId), nameOf(parentId), nameOf(child.parentId)];
    const preview = waiting();
    const start = preview.ok ? preview.spanOf(childId)!.start : child.start;
    const push =
      preview.ok &&
      start !== child.start &&
      joinParts(t.waitPushes(name, formats.weekdayDate(dayOf(start))), effectText.preview(preview));
    const alsoWait = () => {
      if (!apply(waiting(), t.nowWaits(parent, name), { show })) return;
      haptics.complete();
      made.waitIds.add(waitId);
    };
    const isWaiting = preview.ok && preview.changes.length === 0;
    ask({
      title: t.hasParent(name, former),
      detail: push || t.nothingMoves,
      answers: [
        { label: t.replace(former), onPress: () => makeChild(parentId, childId, show) },
        ...(isWaiting ? [] : [{ label: t.alsoWait(parent), onPress: alsoWait }]),
      ],
    });
  }

  function unlink(childId: string, show: ShowResult, former?: TaskRecord): void {
    const parentId = taskOf(childId)?.parentId;
    if (!parentId) return;
    const back = former && former.parentId !== parentId ? former : undefined;
    const outcome = back ? restorePlacement(project.plan, back) : linkTasks(project.plan, null, [childId]);
    const detail = back && taskOf(back.parentId) && t.backUnder(nameOf(back.parentId!));
    haptics.select();
    apply(outcome, t.unlinked(nameOf(parentId), nameOf(childId)), { detail, show });
  }

  function stopWaiting(parentId: string, childId: string, show: ShowResult): void {
    const from = waitItems(project.plan, childId);
    const own = from.find(({ id, fromId }) => fromId === parentId && made.waitIds.has(id));
    const waits = { from, to: from.filter(({ fromId }) => fromId !== parentId) };
    const outcome = own ? withdrawWait(project.plan, own.id) : saveTask(project.plan, childId, { waits });
    haptics.select();
    apply(outcome, t.unlinked(nameOf(parentId), nameOf(childId)), { show });
  }

  return {
    link,
    unlink,
    toggleLink(parentId, childId, show) {
      const child = taskOf(childId);
      if (child?.parentId === parentId) unlink(childId, show, made.formerRecords.get(childId));
      else (child && follows(project.plan, child, parentId) ? stopWaiting : link)(parentId, childId, show);
    },
    forgetLinks() {
      made.formerRecords.clear();
      made.waitIds.clear();
    },
  };
}
