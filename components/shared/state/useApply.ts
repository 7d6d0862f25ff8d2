import { useEffect, useEffectEvent } from 'react';
import type { Outcome } from '@/core/edits/draft';
import { finishChange, type Effect } from '@/core/edits/plan-edit';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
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
  /** No toast, for an edit whose result is in plain sight, unless it moves the finish. The top bar can still undo it. */
  quiet?: boolean;
  /** Follows the label in the toast, before what the edit has done to the schedule. */
  detail?: string;
  /** Offered beside Undo. */
  action?: ToastAction;
  /** For a form: the journal's position when it opened. */
  seen?: Position;
  /** Shows the result or the refusal in its own way, in place of `showToast`. */
  show?(result: ToastOptions): void;
}

/**
 * The one way from an edit to the store. A refusal is shown as a toast; forms check for one first, to show it at the
 * field. The label names the action, in the past tense, for its toast and for Undo. The toast waits for the write.
 */
export function useApply(): (
  outcome: Outcome<Partial<Effect>> | Outcome,
  label: string,
  options?: ApplyOptions,
) => boolean {
  const project = useProject();
  const t = useMessages(commonMessages);
  const problemText = useProblemText();
  const effectText = useEffectText();
  const { undo } = useHistory();
  return (outcome, label, { quiet, detail, action, seen, show = showToast } = {}) => {
    if (!outcome.ok) {
      haptics.refuse();
      show({ text: problemText(outcome.problems[0]!), error: true });
      return false;
    }
    if (outcome.changes.length === 0) return true;
    // The last toast's Undo would now take back this edit rather than its own.
    dismissToast();
    const before = project.plan.positions;
    const saving = project.commit(outcome.changes, label, seen);
    const effect = { ...outcome, finish: finishChange(before, project.plan.positions) };
    const latest = () => project.state.getState().undoable.at(-1);
    const own = latest();
    void saving.then((saved) => {
      if (!saved || (quiet && !effect.finish) || latest() !== own) return;
      const actions = [...(action ? [action] : []), { label: t.undo, onPress: undo }];
      show({ text: label, detail: joinParts(detail, effectText.result(effect)), actions });
    });
    return true;
  };
}
