import { NO_FILTER } from '@/core/queries/prefs';
import { useMessages } from '@/i18n';
import { viewMessages } from '@/i18n/messages/views';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { useProject } from '@/components/shared/state/project';

/** For a view of a plan that has tasks, of which it shows none. */
export function NoMatches() {
  const t = useMessages(viewMessages);
  const project = useProject();
  return (
    <Empty icon="search" title={t.noMatch} hint={t.noMatchHint}>
      <Button
        large
        label={t.showAll}
        onPress={() => project.setPrefs({ filter: NO_FILTER, searchText: '', showCompleted: true })}
      />
    </Empty>
  );
}
