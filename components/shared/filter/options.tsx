import { SORT_KEYS } from '@/core/queries/prefs';
import { useMessages } from '@/i18n';
import { viewMessages } from '@/i18n/messages/views';
import { MenuGroup, MenuItem } from '@/ui/Menu';
import { usePref, useProject } from '@/components/shared/state/project';

/** A menu item that switches a view preference. */
export function PrefSwitch({ pref }: { pref: 'groupByStatus' | 'showNotes' | 'showCompleted' }) {
  const t = useMessages(viewMessages);
  const project = useProject();
  const on = usePref(pref);
  return <MenuItem toggles label={t[pref]} chosen={on} onPress={() => project.setPrefs({ [pref]: !on })} />;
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
