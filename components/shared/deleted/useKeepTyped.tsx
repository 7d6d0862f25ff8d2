import { useEffect, useEffectEvent } from 'react';
import { isErased } from '@/core/merge/erasing';
import type { Change } from '@/core/model/changes';
import type { Plan } from '@/core/plan/plan';
import type { RecordKey } from '@/core/sync/wire';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { deletedMessages } from '@/i18n/messages/deleted';
import { syncMessages } from '@/i18n/messages/sync';
import { thisDevice } from '@/store/device';
import type { ProjectState } from '@/store/project-store';
import { subjectOf } from '@/store/sync/notices';
import { Button } from '@/ui/Button';
import { useAskToDiscard } from '@/ui/Confirm';
import { present, useOnDismiss, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useSaveInCopy } from '@/components/shared/editor/useSaveInCopy';
import { useProject } from '@/components/shared/state/project';
import { useGuardUnsavedInput } from '@/components/shared/state/session';
import { useApply } from '@/components/shared/state/useApply';
import { holdersOf, keepTyped } from './keep-typed';

const recordIn = ({ facts }: Plan, { table, recordId }: RecordKey) => facts[table].get(recordId);

/** It holds the only copy of the input, so it is guarded like a form. */
function KeepTypedSheet({ cause, label, onKeep }: { cause: string; label: string; onKeep(): void }) {
  const t = useMessages(deletedMessages);
  const common = useMessages(commonMessages);
  const { close } = useOverlay();
  const askToDiscard = useAskToDiscard();
  useGuardUnsavedInput(true);
  useOnDismiss(() => askToDiscard(close));
  function keep() {
    close();
    onKeep();
  }
  const footer = (
    <>
      <Button large variant="solid" label={label} onPress={keep} />
      <Button large variant="text" hue="danger" label={common.discard} onPress={close} />
    </>
  );
  return (
    <Sheet title={t.keepTyped} width={440} pinned footer={footer}>
      <Text>{cause}</Text>
    </Sheet>
  );
}

/**
 * For fields that stand in a screen. Unlike a sheet's, they go when another device deletes their project, task or
 * to-do, so this offers to bring that back with their input. `typedInto` gives the input as changes to a plan.
 */
export function useKeepTyped(typedInto: (plan: Plan) => readonly Change[], onKept = () => {}): void {
  const sync = useMessages(syncMessages);
  const project = useProject();
  const apply = useApply();
  const saveInCopy = useSaveInCopy();

  const offer = useEffectEvent(({ plan, undoable }: ProjectState, { plan: before, ...earlier }: ProjectState) => {
    const isOwnEdit = undoable !== earlier.undoable;
    if (plan === before || isOwnEdit) return;
    const typed = typedInto(before);
    const gone = holdersOf(before, typed).find(
      (key) => recordIn(plan, key)?.deleted && !recordIn(before, key)?.deleted,
    );
    if (typed.length === 0 || !gone) return;

    const what = sync.named(subjectOf(before.facts, gone).name, 0);
    const [cause, label, done] = isErased(recordIn(plan, gone))
      ? [sync.erased, sync.keepCopy, sync.copied]
      : [sync.deleted, sync.restore, sync.restored];
    function keep() {
      if (project.plan.project.erased) return saveInCopy(before, typed, onKept);
      onKept();
      apply({ ok: true, changes: keepTyped(project.plan, before, typed, thisDevice) }, done(what));
    }
    present(<KeepTypedSheet cause={cause(what)} label={label} onKeep={keep} />);
  });
  useEffect(() => project.state.subscribe((state, before) => offer(state, before)), [project]);
}
