import { timeSpanOf } from '@/core/queries/summary';
import { dayOf, type Day } from '@/core/time/wall';
import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import type { IconName } from '@/ui/Icon';
import { DatePicker } from '@/components/shared/fields/DatePicker';
import type { Tab } from '@/components/shared/state/navigation';
import { usePresent, useProject } from '@/components/shared/state/project';
import { BatchSheet } from './BatchSheet';
import { LinkInOrderSheet, UnlinkSheet } from './LinkSheets';
import { useSelectedIds } from './selection';

export interface SelectionCommand {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress(): void;
}

/** What can be done to the selected tasks as a whole. Each shows its effect before it is applied. */
export function useSelectionCommands(tab: Tab): SelectionCommand[] {
  const t = useMessages(batchMessages);
  const project = useProject();
  const present = usePresent();
  const ids = useSelectedIds();
  function pickFirstDay() {
    const span = timeSpanOf(project.plan.tasks.filter(({ id }) => ids.has(id)));
    const preview = (firstDay: Day) => present(<BatchSheet ids={ids} initial={{ firstDay }} />);
    if (span) present(<DatePicker title={t.firstStartsOn} value={dayOf(span.start)} onPick={preview} />);
  }
  return [
    {
      icon: 'link',
      label: t.linkInOrder,
      disabled: ids.size < 2,
      onPress: () => present(<LinkInOrderSheet ids={ids} tab={tab} />),
    },
    { icon: 'linkOff', label: t.unlink, disabled: ids.size === 0, onPress: () => present(<UnlinkSheet ids={ids} />) },
    { icon: 'eventUpcoming', label: t.startOn, disabled: ids.size === 0, onPress: pickFirstDay },
  ];
}
