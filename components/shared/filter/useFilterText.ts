import { SWITCHES } from '@/core/queries/prefs';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { viewMessages } from '@/i18n/messages/views';
import { useProjectState } from '@/components/shared/state/project';
import { useFilter } from './useFilter';

/** The filter's choices in words, such as "Overdue · Roofers". Empty if it has none. */
export function useFilterText(): string {
  const t = useMessages(viewMessages);
  const fields = useMessages(fieldMessages);
  const [filter] = useFilter();
  const { phases, resources } = useProjectState((state) => state.plan.facts);
  const phrases = [
    ...SWITCHES.map((choice) => filter[choice] && t.choices[choice]),
    filter.flagged !== null && (filter.flagged ? fields.flagged : fields.notFlagged),
    filter.milestone !== null && (filter.milestone ? fields.milestone : fields.notMilestone),
    ...filter.statuses.map((status) => fields.statuses[status]),
    ...filter.phaseIds.map((id) => phases.get(id)?.name ?? fields.noPhase),
    ...filter.resourceIds.map((id) => resources.get(id)?.name ?? fields.noResource),
  ];
  return phrases.filter(Boolean).join(' · ');
}
