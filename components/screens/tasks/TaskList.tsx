import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMessages } from '@/i18n';
import { taskMessages } from '@/i18n/messages/tasks';
import { viewMessages } from '@/i18n/messages/views';
import { Empty } from '@/ui/Empty';
import { Fill } from '@/ui/Layout';
import { MenuGroup, MenuItem } from '@/ui/Menu';
import { SelectButton } from '@/components/shared/batch/SelectButton';
import { useIsSelecting } from '@/components/shared/batch/selection';
import { SelectionActions } from '@/components/shared/batch/SelectionActions';
import { NoMatches } from '@/components/shared/filter/NoMatches';
import { PrefSwitch, SortOptions } from '@/components/shared/filter/options';
import { ViewToolbar } from '@/components/shared/filter/ViewToolbar';
import { usePref, useProject, useProjectState } from '@/components/shared/state/project';
import { QuickAdd } from './QuickAdd';
import { useListRows } from './rows';
import { LIST_WIDTH, TaskRows } from './TaskRows';

function ListOptions() {
  const t = useMessages(viewMessages);
  const project = useProject();
  const compact = usePref('compact');
  return (
    <>
      <SortOptions />
      <MenuGroup title={t.display}>
        <MenuItem label={t.compact} chosen={compact} onPress={() => project.setPrefs({ compact: true })} />
        <MenuItem label={t.expanded} chosen={!compact} onPress={() => project.setPrefs({ compact: false })} />
        <PrefSwitch pref="groupByPhase" />
        <PrefSwitch pref="groupByStatus" />
        <PrefSwitch pref="showNotes" />
        <PrefSwitch pref="showCompleted" />
      </MenuGroup>
    </>
  );
}

function Content({ addedId, onAdded }: { addedId?: string; onAdded(id: string): void }) {
  const t = useMessages(taskMessages);
  const rows = useListRows();
  const isEmpty = useProjectState((state) => state.plan.tasks.length === 0);
  if (isEmpty) return <Empty icon="listAlt" title={t.empty} hint={t.emptyHint} />;
  return rows.length ? <TaskRows rows={rows} addedId={addedId} onAdded={onAdded} /> : <NoMatches />;
}

const HIDDEN = { display: 'none' } as const;

/** The selection's commands take the place of quick add, which stays mounted so that it comes back at no cost. */
function Foot({ children }: { children: ReactNode }) {
  const selecting = useIsSelecting();
  return (
    <>
      {selecting && <SelectionActions />}
      <View aria-hidden={selecting} style={selecting && HIDDEN}>
        {children}
      </View>
    </>
  );
}

export function TaskList() {
  const [addedId, setAddedId] = useState<string>();
  return (
    <Fill>
      <ViewToolbar options={<ListOptions />} maxWidth={LIST_WIDTH}>
        <SelectButton />
      </ViewToolbar>
      <Fill>
        <Content addedId={addedId} onAdded={setAddedId} />
      </Fill>
      <Foot>
        <QuickAdd onAdded={setAddedId} />
      </Foot>
    </Fill>
  );
}
