import { useState } from 'react';
import { followersOf, withDependants } from '@/core/plan/dependencies';
import type { Task } from '@/core/plan/plan';
import { UNASSIGNED } from '@/core/queries/filter';
import { matchingNames } from '@/core/queries/search';
import { snapStart } from '@/core/time/schedule';
import { dayOf } from '@/core/time/wall';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { linkMessages } from '@/i18n/messages/links';
import { Picker, type Option } from '@/ui/Picker';
import { withNone } from '@/components/shared/fields/PlanPickers';
import { joinParts } from '@/components/shared/state/useEffectText';
import { parentLinkOf, waitsIn } from './links';
import type { Schedule } from './useSchedule';

interface Props<Id> {
  schedule: Schedule;
  onPick(id: Id): void;
}

/** The tasks that can come before the editor's without closing a cycle. The one above it is first: it is the usual one. */
function usePredecessors({ plan, task }: Schedule, remark?: (other: Task) => string | false): Option[] {
  const t = useMessages(linkMessages);
  const formats = useFormats();
  const [options] = useState(() => {
    const barred = withDependants(plan, [task.id]);
    const above = plan.tasks[(plan.outline.indexOf.get(task.id) ?? plan.tasks.length) - 1];
    return [...(above ? [above] : []), ...plan.tasks.filter((other) => other !== above)]
      .filter(({ id }) => !barred.has(id))
      .map((other) => ({
        id: other.id,
        name: other.name,
        detail: joinParts(formats.days(other), remark?.(other) || (other === above && t.taskAbove)),
      }));
  });
  return options;
}

export function ParentPicker({ schedule, onPick }: Props<string | null>) {
  const t = useMessages(fieldMessages);
  const options = usePredecessors(schedule);
  return (
    <Picker
      title={t.parent}
      search={(text) => withNone(t.noParent, options, text)}
      chosenIds={[parentLinkOf(schedule)?.other.id ?? UNASSIGNED]}
      onPick={(id) => onPick(id || null)}
    />
  );
}

/** Says of each task whether waiting for it would push the editor's. */
export function WaitPicker({ schedule, onPick }: Props<string>) {
  const t = useMessages(linkMessages);
  const formats = useFormats();
  const { plan, task } = schedule.after;
  const all = usePredecessors(schedule, (other) => {
    const start = snapStart(plan.calendar, other.end, task);
    return task.status !== 'complete' && start > task.start && t.pushesTo(formats.date(dayOf(start)));
  });
  const parent = parentLinkOf(schedule);
  const linked = new Set(waitsIn(schedule).map(({ fromId }) => fromId));
  if (parent?.follows === 'end' && parent.value >= 0) linked.add(parent.other.id);
  const options = all.filter(({ id }) => !linked.has(id));
  return (
    <Picker
      title={t.waits}
      note={options.length ? t.mayPush : t.nothingToWaitFor}
      search={(text) => matchingNames(options, text)}
      onPick={onPick}
    />
  );
}

/** The tasks that directly follow the editor's, at the dates that saving would give them. */
export function FollowerList({ schedule: { after }, onPick }: Props<string>) {
  const t = useMessages(linkMessages);
  const formats = useFormats();
  const [options] = useState(() =>
    followersOf(after.plan, after.task.id).map(({ task, link }) => ({
      id: task.id,
      name: task.name,
      detail: joinParts(formats.days(task), link ? t.waitsForThis : t.child),
    })),
  );
  return <Picker title={t.followers} search={(text) => matchingNames(options, text)} onPick={onPick} />;
}
