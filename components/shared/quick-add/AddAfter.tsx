import { useCallback, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { addTypedAfter } from '@/core/edits/add-typed';
import { findTask } from '@/core/plan/plan';
import { readTaskLine } from '@/core/typed/task-line';
import { useFormats, useMessages } from '@/i18n';
import { taskMessages } from '@/i18n/messages/tasks';
import { useProblemText } from '@/i18n/problems';
import { haptics } from '@/platform/haptics';
import { thisDevice } from '@/store/device';
import { Button } from '@/ui/Button';
import { useAskToDiscard } from '@/ui/Confirm';
import { Field } from '@/ui/Field';
import { useOnDismiss, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { usePlan, usePresent, useProject } from '@/components/shared/state/project';
import { useGuardUnsavedInput } from '@/components/shared/state/session';
import { useApply } from '@/components/shared/state/useApply';
import { useEffectText } from '@/components/shared/state/useEffectText';
import { wouldBeHidden } from './hidden';
import { LineHints } from './LineHints';

function AddAfterSheet({ taskId, onAdded }: { taskId: string; onAdded?(id: string): void }) {
  const t = useMessages(taskMessages);
  const { locale } = useFormats();
  const problemText = useProblemText();
  const effectText = useEffectText();
  const { close, isOpen } = useOverlay();
  const askToDiscard = useAskToDiscard();
  const apply = useApply();
  const project = useProject();
  const plan = usePlan();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const line = useMemo(() => readTaskLine(text.trim(), locale, plan), [text, locale, plan]);
  const outcome = useMemo(() => addTypedAfter(plan, taskId, line, thisDevice), [plan, taskId, line]);
  const isTyped = text.trim() !== '';
  useGuardUnsavedInput(isTyped);
  useOnDismiss(() => (isTyped ? askToDiscard(close) : close()));

  function add() {
    // A second return finds the sheet closing.
    if (!isOpen()) return;
    if (!outcome.ok) return haptics.refuse();
    const hidden = wouldBeHidden(plan, project.state.getState().prefs, outcome.changes, outcome.id);
    haptics.complete();
    close();
    apply(outcome, t.added(line.name!), { detail: hidden ? t.addedHidden : undefined });
    onAdded?.(outcome.id);
  }

  function complete(completed: string) {
    setText(completed);
    input.current?.focus();
  }

  const footer = <Button large variant="solid" label={t.addTyped} disabled={!outcome.ok} onPress={add} />;
  return (
    <Sheet title={t.addAfter} pinned={isTyped} footer={footer}>
      <Field
        ref={input}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        label={t.afterNamed(findTask(plan, taskId)?.name ?? '')}
        placeholder={t.quickAddHint}
        value={text}
        error={isTyped && !outcome.ok ? problemText(outcome.problems[0]) : undefined}
        hint={outcome.ok ? effectText.preview(outcome) : undefined}
        onChangeText={setText}
        onSubmitEditing={add}
      />
      <LineHints text={text} lines={[line]} onComplete={complete} />
    </Sheet>
  );
}

/** Asks for a new task, which joins the chain right after the given one. The function keeps its identity. */
export function useAddAfter(): (taskId: string, onAdded?: (id: string) => void) => void {
  const present = usePresent();
  return useCallback((taskId, onAdded) => present(<AddAfterSheet taskId={taskId} onAdded={onAdded} />), [present]);
}
