import { useState } from 'react';
import { saveSettings, type SpecialDayItem } from '@/core/edits/project';
import { isWorkDay } from '@/core/time/calendar';
import type { Day } from '@/core/time/wall';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { specialDayMessages } from '@/i18n/messages/special-days';
import { newId } from '@/platform/ids';
import { useSaveInCopy } from '@/components/shared/editor/useSaveInCopy';
import { usePlan } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { SpecialDaySheet } from './SpecialDaySheet';

/**
 * A special day that saves by itself, for `usePresent`. With the `id` of one it edits that. Otherwise it starts a new
 * one at `day`: off if that day is worked, and worked if it is off.
 */
export function SpecialDayForm({ day, id }: { day: Day; id?: string }) {
  const t = useMessages(specialDayMessages);
  const common = useMessages(commonMessages);
  const apply = useApply();
  const saveInCopy = useSaveInCopy();
  const current = usePlan();
  const [openedOn] = useState(current);
  const plan = current.project.erased ? openedOn : current;
  const [stored] = useState(() => plan.specialDays.find((special) => special.id === id));
  const [opening] = useState<SpecialDayItem>(
    () => stored ?? { id: newId(), name: '', from: day, to: day, working: !isWorkDay(plan.calendar, day) },
  );
  // One that another device has deleted meanwhile is written anew.
  const from = stored && plan.facts.specialDays.live.has(stored.id) ? [stored] : [];
  const saving = (...to: SpecialDayItem[]) => saveSettings(plan, { specialDays: { from, to } });
  function save(special: SpecialDayItem) {
    const outcome = saving(special);
    if (outcome.ok && current.project.erased) saveInCopy(plan, outcome.changes, () => {});
    else apply(outcome, t.saved(special.name));
  }
  return (
    <SpecialDaySheet
      opening={opening}
      all={plan.specialDays}
      preview={saving}
      action={common.save}
      onKeep={save}
      onDelete={stored && (() => apply(saving(), t.deleted(stored.name)))}
    />
  );
}
