import { useEffect, useRef } from 'react';
import { saveSettings, type SpecialDayItem } from '@/core/edits/project';
import { useMessages } from '@/i18n';
import { settingsMessages } from '@/i18n/messages/settings';
import { useSaveInCopy } from '@/components/shared/editor/useSaveInCopy';
import { usePlan, useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';

type Days = readonly SpecialDayItem[];

/**
 * Hands a sheet's special days to the form. The sheet outlasts the form when another device deletes the project, and
 * the days are then saved at once.
 */
export function useKeepDays(opening: Days, intoForm: (days: Days) => void): (days: Days) => void {
  const t = useMessages(settingsMessages);
  const project = useProject();
  const plan = usePlan();
  const apply = useApply();
  const saveInCopy = useSaveInCopy();
  const hasForm = useRef(true);
  useEffect(() => {
    hasForm.current = true;
    return () => void (hasForm.current = false);
  }, []);
  return (days) => {
    if (hasForm.current) return intoForm(days);
    const { erased } = project.plan.project;
    const outcome = saveSettings(erased ? plan : project.plan, { specialDays: { from: opening, to: days } });
    if (erased && outcome.ok) saveInCopy(plan, outcome.changes, () => {});
    else apply(outcome, t.saved);
  };
}
