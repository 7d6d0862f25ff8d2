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
import { ask } from '@/ui/Confirm';
import { useSaveInCopy } from '@/components/shared/editor/useSaveInCopy';
import { useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { holdersOf, keepTyped } from './keep-typed';

const recordIn = ({ facts }: Plan, { table, recordId }: RecordKey) => facts[table].get(recordId);

/**
 * For fields that stand in a screen. Unlike a sheet's, they go when another device deletes their project, task or
 * to-do, so this offers to bring that back with their input. `typedInto` gives the input as changes to a plan.
 */
export function useKeepTyped(typedInto: (plan: Plan) => readonly Change[], onKept = () => {}): void {
  const t = useMessages(deletedMessages);
  const sync = useMessages(syncMessages);
  const common = useMessages(commonMessages);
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
    ask({ title: t.keepTyped, detail: cause(what), answers: [{ label, onPress: keep }], cancel: common.discard });
  });
  useEffect(() => project.state.subscribe((state, before) => offer(state, before)), [project]);
}
