import type { SettingsOutcome } from '@/core/edits/project';
import { useMessages } from '@/i18n';
import { settingsMessages } from '@/i18n/messages/settings';
import { joinParts, useEffectText } from '@/components/shared/state/useEffectText';

/** What saving would do to the schedule: "Changes the dates of 3 tasks · Finish 22 → 28 Apr". */
export function useSettingsEffect(): (outcome: SettingsOutcome) => string | undefined {
  const t = useMessages(settingsMessages);
  const effectText = useEffectText();
  return (outcome) =>
    outcome.ok
      ? joinParts(
          outcome.tasksMoved > 0 && t.recalculates(outcome.tasksMoved),
          outcome.finish && effectText.finish(outcome.finish),
        )
      : undefined;
}
