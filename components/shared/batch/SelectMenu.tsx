import { STATUS_COLOURS } from '@/core/model/colours';
import { withDescendants } from '@/core/plan/family';
import { groupByStatus } from '@/core/queries/groups';
import { useFormats, useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { fieldMessages } from '@/i18n/messages/fields';
import { Menu, MenuGroup, MenuItem, type Anchor } from '@/ui/Menu';
import { CopyItem } from '@/components/shared/files/CopyItem';
import { usePlan } from '@/components/shared/state/project';
import { useShownTasks } from '@/components/shared/state/useShownTasks';
import { deselect, selectMore, useSelection } from './selection';

const NONE: ReadonlySet<string> = new Set();
const idsOf = (tasks: readonly { id: string }[]) => tasks.map((task) => task.id);

/** Ways to select many tasks at once. `grouped` says that the rows stand in status groups. */
export function SelectMenu({ anchor, grouped }: { anchor: Anchor; grouped: boolean }) {
  const t = useMessages(batchMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const plan = usePlan();
  const shown = useShownTasks();
  const ids = useSelection((selection) => selection.ids) ?? NONE;
  const groups = groupByStatus(shown);
  const rows = idsOf(grouped ? groups.flatMap((group) => group.tasks) : shown);
  const marks = rows.map((id) => ids.has(id));
  const adding = (more: readonly string[]) => ({
    disabled: more.every((id) => ids.has(id)),
    onPress: () => selectMore(more),
  });
  return (
    <Menu anchor={anchor} label={t.selectMore} width={270}>
      <MenuItem label={t.all} {...adding(rows)} />
      <MenuItem label={t.range} {...adding(rows.slice(marks.indexOf(true), marks.lastIndexOf(true) + 1))} />
      <MenuItem label={t.descendants} {...adding([...withDescendants(plan, ids)])} />
      <MenuItem label={t.none} disabled={ids.size === 0} onPress={() => deselect(ids)} />
      <CopyItem ids={ids} />
      <MenuGroup title={t.byStatus}>
        {groups.map(({ status, tasks }) => (
          <MenuItem
            key={status}
            colour={STATUS_COLOURS[status]}
            label={`${fields.statuses[status]} (${formats.number(tasks.length)})`}
            {...adding(idsOf(tasks))}
          />
        ))}
      </MenuGroup>
    </Menu>
  );
}
