import { useEffect, useEffectEvent } from 'react';
import type { Outcome } from '@/core/edits/draft';
import { completedEarly, endTasksOn } from '@/core/edits/end-early';
import { finishChange, type Effect } from '@/core/edits/plan-edit';
import type { Plan } from '@/core/plan/plan';
import { dayOf } from '@/core/time/wall';
import { wallAt } from '@/core/time/zone';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { scheduleMessages } from '@/i18n/messages/schedule';
import { shellMessages } from '@/i18n/messages/shell';
import { useProblemText } from '@/i18n/problems';
import { haptics } from '@/platform/haptics';
import type { Position } from '@/store/storage/coverage';
import { dismissToast, showToast, type ToastOptions, type ToastAction } from '@/ui/Toast';
import { useProject } from './project';
import { joinParts, useEffectText } from './useEffectText';

/** Undo and redo, each with a toast that says what it did. */
export function useHistory(): Record<'undo' | 'redo', () => void> {
  const project = useProject();
  const t = useMessages(shellMessages);
  const common = useMessages(commonMessages);
  const effectText = useEffectText();
  function step(direction: 'undo' | 'redo') {
    const before = project.plan.positions;
    const reverted = project[direction]();
    if (!reverted) return;
    haptics.select();
    dismissToast();
    const opposite = direction === 'undo' ? 'redo' : 'undo';
    const text = (direction === 'undo' ? t.undone : t.redone)(reverted.label);
    const finish = finishChange(before, project.plan.positions);
    const detail = joinParts(reverted.left > 0 && t.leftAsIs(reverted.left), effectText.result({ finish }));
    void reverted.saved.then(
      (saved) =>
        saved && showToast({ text, detail, actions: [{ label: common[opposite], onPress: () => step(opposite) }] }),
    );
  }
  return { undo: () => step('undo'), redo: () => step('redo') };
}

/** Calls the handler after each undo, from wherever it comes. */
export function useOnUndo(handler: () => void): void {
  const { state } = useProject();
  const onUndo = useEffectEvent(handler);
  useEffect(() => state.subscribe((now, before) => now.redoable.length > before.redoable.length && onUndo()), [state]);
}

export interface ApplyOptions {
  /** No toast, for an edit whose result is in plain sight, unless it moves the finish or has an offer to make. */
  quiet?: boolean;
  /** Follows the label in the toast, before what the edit has done to the schedule. */
  detail?: string;
  /** Offered beside Undo. */
  action?: ToastAction;
  /** For a move: the same edit with `leaveCompleted`. The toast offers it if the move took completed tasks along. */
  leavingCompleted?(plan: Plan): Outcome;
  /** For a form: the journal's position when it opened. */
  seen?: Position;
  /** Shows the result or the refusal in its own way, in place of `showToast`. */
  show?(result: ToastOptions): void;
}

type AnyOutcome = Outcome<Partial<Effect>> | Outcome;

/** A next step that a toast offers, with the words that lead up to it. */
interface Offer extends ToastAction {
  reason: string;
}

/**
 * The one way from an edit to the store. A refusal is shown as a toast; forms check for one first, to show it at the
 * field. The label names the action, in the past tense, for its toast and for Undo. The toast waits for the write.
 */
export function useApply(): (outcome: AnyOutcome, label: string, options?: ApplyOptions) => boolean {
  const project = useProject();
  const t = useMessages(scheduleMessages);
  const common = useMessages(commonMessages);
  const problemText = useProblemText();
  const effectText = useEffectText();
  const { undo } = useHistory();

  /** Takes the edit back, and makes it again without the completed tasks. */
  function offerToLeave(count: number, label: string, { leavingCompleted, show }: ApplyOptions): Offer | undefined {
    if (count === 0 || !leavingCompleted) return undefined;
    const onPress = () => {
      project.undo();
      apply(leavingCompleted(project.plan), label, { detail: t.completedStay(count), show });
    };
    return { reason: t.completedMoved(count), label: t.leaveCompleted, onPress };
  }

  function offerToEndToday(before: Plan, after: Plan, { show }: ApplyOptions): Offer | undefined {
    const today = dayOf(wallAt(after.calendar.zone, Date.now()));
    const early = completedEarly(before, after, today);
    const ids = early.map(({ id }) => id);
    const preview = early.length > 0 ? endTasksOn(after, ids, today) : undefined;
    if (!preview?.ok) return undefined;
    const label = early.length === 1 ? t.endedToday(early[0]!.name) : t.manyEndedToday(early.length);
    const reason = preview.followers > 0 ? t.wouldPull(preview.followers) : t.doneEarly(early.length);
    return {
      reason: preview.finish ? `${reason} (${effectText.finish(preview.finish)})` : reason,
      label: t.endToday,
      onPress: () => apply(endTasksOn(project.plan, ids, today), label, { show }),
    };
  }

  function apply(outcome: AnyOutcome, label: string, options: ApplyOptions = {}): boolean {
    const { quiet, detail, action, seen, show = showToast } = options;
    if (!outcome.ok) {
      haptics.refuse();
      show({ text: problemText(outcome.problems[0]!), error: true });
      return false;
    }
    if (outcome.changes.length === 0) return true;
    // The last toast's Undo would now take back this edit rather than its own.
    dismissToast();
    const before = project.plan;
    const saving = project.commit(outcome.changes, label, seen);
    const after = project.plan;
    const effect: Partial<Effect> = { ...outcome, finish: finishChange(before.positions, after.positions) };
    const latest = () => project.state.getState().undoable.at(-1);
    const own = latest();
    void saving.then((saved) => {
      if (!saved || latest() !== own) return;
      const offer = offerToLeave(effect.completedBelow ?? 0, label, options) ?? offerToEndToday(before, after, options);
      if (quiet && !effect.finish && !offer) return;
      const actions = [action, offer, { label: common.undo, onPress: undo }].filter((one) => one !== undefined);
      show({ text: label, detail: joinParts(detail, effectText.result(effect), offer?.reason), actions });
    });
    return true;
  }
  return apply;
}
