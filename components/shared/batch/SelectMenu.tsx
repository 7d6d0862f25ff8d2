import { STATUS_COLOURS } from '@/core/model/colours';
import { withDescendants } from '@/core/plan/family';
import { groupByStatus } from '@/core/queries/groups';
import { useFormats, useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { fieldMessages } from '@/i18n/messages/fields';
import { Menu, MenuGroup, MenuItem, type Anchor } from '@/ui/Menu';
import { CopyItem } from '@/components/shared/files/CopyItem';
import type { Tab } from '@/components/shared/state/navigation';
import { usePlan } from '@/components/shared/state/project';
import { useShownGroups, useShownTasks } from '@/components/shared/state/useShownTasks';
import { deselect, selectMore, useSelectedIds } from './selection';
import { useSelectionCommands } from './useSelectionCommands';

const idsOf = (tasks: readonly { id: string }[]) => tasks.map((task) => task.id);

/** Ways to select many tasks at once. In the chart it also holds the commands that the list has at its foot. */
export function SelectMenu({ anchor, tab }: { anchor: Anchor; tab: Tab }) {
  const t = useMessages(batchMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const plan = usePlan();
  const shown = useShownTasks();
  const ids = useSelectedIds();
  const commands = useSelectionCommands(tab);
  const rows = idsOf(useShownGroups(shown, tab)?.flatMap((group) => group.tasks) ?? shown);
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
      {tab !== 'tasks' && commands.map((command) => <MenuItem key={command.icon} {...command} />)}
      <CopyItem ids={ids} />
      <MenuGroup title={t.byStatus}>
        {groupByStatus(shown).map(({ status, tasks }) => (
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
