import { useCallback, useMemo, useState } from 'react';
import { addAfter } from '@/core/edits/add-after';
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
import { usePlan, usePresent } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { useEffectText } from '@/components/shared/state/useEffectText';

function AddAfterSheet({ taskId, onAdded }: { taskId: string; onAdded?(id: string): void }) {
  const t = useMessages(taskMessages);
  const { locale } = useFormats();
  const problemText = useProblemText();
  const effectText = useEffectText();
  const { close } = useOverlay();
  const askToDiscard = useAskToDiscard();
  const apply = useApply();
  const plan = usePlan();
  const [text, setText] = useState('');
  const line = useMemo(() => readTaskLine(text.trim(), locale), [text, locale]);
  const outcome = useMemo(() => addAfter(plan, taskId, line, thisDevice), [plan, taskId, line]);
  const isTyped = text.trim() !== '';
  useOnDismiss(() => (isTyped ? askToDiscard(close) : close()));

  function add() {
    if (!outcome.ok) return haptics.refuse();
    haptics.complete();
    close();
    apply(outcome, t.added(line.name!));
    onAdded?.(outcome.id);
  }

  const footer = <Button large variant="solid" label={t.addTyped} disabled={!outcome.ok} onPress={add} />;
  return (
    <Sheet title={t.addAfter} pinned={isTyped} footer={footer}>
      <Field
        autoFocus
        label={t.afterNamed(findTask(plan, taskId)?.name ?? '')}
        placeholder={t.quickAddHint}
        value={text}
        error={isTyped && !outcome.ok ? problemText(outcome.problems[0]) : undefined}
        hint={outcome.ok ? effectText.preview(outcome) : undefined}
        onChangeText={setText}
        onSubmitEditing={add}
      />
    </Sheet>
  );
}

/** Asks for a new task, which joins the chain right after the given one. The function keeps its identity. */
export function useAddAfter(): (taskId: string, onAdded?: (id: string) => void) => void {
  const present = usePresent();
  return useCallback((taskId, onAdded) => present(<AddAfterSheet taskId={taskId} onAdded={onAdded} />), [present]);
}
