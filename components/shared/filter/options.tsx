import { SORT_KEYS } from '@/core/queries/prefs';
import { useMessages } from '@/i18n';
import { viewMessages } from '@/i18n/messages/views';
import { MenuGroup, MenuItem } from '@/ui/Menu';
import { usePref, useProject } from '@/components/shared/state/project';

const UNGROUPED = { groupByStatus: false, groupByPhase: false };

/** A menu item that switches a view preference. One grouping replaces the other. */
export function PrefSwitch({ pref }: { pref: keyof typeof UNGROUPED | 'showNotes' | 'showCompleted' }) {
  const t = useMessages(viewMessages);
  const project = useProject();
  const on = usePref(pref);
  const toggle = () => project.setPrefs({ ...(pref in UNGROUPED && UNGROUPED), [pref]: !on });
  return <MenuItem toggles label={t[pref]} chosen={on} onPress={toggle} />;
}

export function SortOptions() {
  const t = useMessages(viewMessages);
  const project = useProject();
  const current = usePref('sortKey');
  return (
    <MenuGroup title={t.sort}>
      {SORT_KEYS.map((sortKey) => (
        <MenuItem
          key={sortKey}
          label={t.sortKeys[sortKey]}
          chosen={sortKey === current}
          onPress={() => project.setPrefs({ sortKey })}
        />
      ))}
    </MenuGroup>
  );
}
