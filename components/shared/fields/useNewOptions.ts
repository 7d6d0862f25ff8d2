import { useMemo, useState } from 'react';
import type { Outcome } from '@/core/edits/draft';
import { planAfter } from '@/core/edits/preview';
import type { Change } from '@/core/model/changes';
import { memberKey } from '@/core/model/groups';
import type { Plan } from '@/core/plan/plan';
import { usePlan } from '@/components/shared/state/project';

/** The phases and resources that a form's pickers have made, and that are not stored yet. */
export interface NewOptions {
  created: readonly Change[];
  onCreate(created: readonly Change[]): void;
}

const assigns = ({ table, fields }: Change, id: string) =>
  table === 'tasks' &&
  (fields.phaseId === id || fields.resourceIds?.includes(id) || memberKey('resourceIds', id) in fields);

/**
 * Keeps what a form's pickers make out of the project until the form is saved. The form works on `plan`, which has
 * them, and hands `newOptions` to its pickers. `creating` makes its edit write the ones that it assigns.
 * A picker continues from the `opening` options of its form.
 */
export function useNewOptions(opening?: NewOptions) {
  const stored = usePlan();
  const [created, setCreated] = useState(opening?.created ?? []);
  const plan: Plan = useMemo(() => (created.length ? planAfter(stored, created) : stored), [stored, created]);
  const newOptions = useMemo<NewOptions>(
    () => ({
      created,
      onCreate(all) {
        setCreated(all);
        opening?.onCreate(all);
      },
    }),
    [created, opening],
  );
  function creating<Edit extends Outcome>(outcome: Edit): Edit {
    if (!outcome.ok) return outcome;
    const used = created.filter(({ recordId }) => outcome.changes.some((change) => assigns(change, recordId)));
    return { ...outcome, changes: [...used, ...outcome.changes] };
  }
  return { plan, newOptions, creating };
}
