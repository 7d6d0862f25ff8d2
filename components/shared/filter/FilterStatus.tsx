import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { filterSize, hidesCompleted } from '@/core/queries/filter';
import { NO_FILTER } from '@/core/queries/prefs';
import { matchingNames } from '@/core/queries/search';
import { useFormats, useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { viewMessages } from '@/i18n/messages/views';
import { announce } from '@/platform/announce';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useProject, useProjectState } from '@/components/shared/state/project';
import { joinParts } from '@/components/shared/state/useEffectText';
import { useFilteredTasks } from '@/components/shared/state/useShownTasks';
import { useFilter } from './useFilter';
import { useFilterText } from './useFilterText';

/** The resources that match the search text. Choosing one filters by it in place of the search. */
export function ResourceSuggestions({ text, onChosen }: { text: string; onChosen(): void }) {
  const t = useMessages(viewMessages);
  const [, change] = useFilter();
  const matches = matchingNames(
    useProjectState((state) => state.plan.resources),
    text,
  );
  if (matches.length === 0) return null;
  const choose = (id: string) => {
    change({ resourceIds: [id] });
    onChosen();
  };
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.suggestions}
    >
      {matches.map(({ id, name }) => (
        <Button key={id} icon="group" label={name} aria-label={t.filterBy(name)} onPress={() => choose(id)} />
      ))}
    </ScrollView>
  );
}

const useHiddenCompleted = (): number =>
  useProjectState(({ plan, prefs }) =>
    hidesCompleted(prefs) ? plan.tasks.filter((task) => task.status === 'complete').length : 0,
  );

function HiddenCompleted() {
  const t = useMessages(viewMessages);
  const project = useProject();
  const hidden = useHiddenCompleted();
  if (hidden === 0) return null;
  return (
    <Row $gap={4} style={styles.summary}>
      <Text variant="secondary" tone="accent" style={styles.text}>
        {t.completedHidden(hidden)}
      </Text>
      <Button variant="text" label={t.show} onPress={() => project.setPrefs({ showCompleted: true })} />
    </Row>
  );
}

function Summary({ searched }: { searched: boolean }) {
  const t = useMessages(viewMessages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  const [filter, change] = useFilter();
  const filterText = useFilterText();
  const total = useProjectState((state) => state.plan.tasks.length);
  const searchText = useProjectState((state) => (searched ? state.prefs.searchText : ''));
  const hidden = useHiddenCompleted();
  const count = t.shownOf(formats.number(useFilteredTasks({ searched }).length), total);
  // An edit may change the count too, but its toast is announced instead.
  const sayCount = useEffectEvent(() => announce(count));
  useEffect(() => sayCount(), [filter, searchText]);
  return (
    <Row $gap={4} style={styles.summary}>
      <Text variant="secondary" tone="accent" numberOfLines={2} style={styles.text}>
        {joinParts(count, filterText, hidden > 0 && t.completedHidden(hidden))}
      </Text>
      <Button variant="text" label={common.clear} onPress={() => change(NO_FILTER)} />
    </Row>
  );
}

/** Says what the filter lets through, so that nobody wonders where their tasks went. */
export function FilterStatus({ searched }: { searched: boolean }) {
  const [filter] = useFilter();
  return filterSize(filter) > 0 ? <Summary searched={searched} /> : <HiddenCompleted />;
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  suggestions: { gap: 6 },
  summary: { paddingLeft: 4 },
  text: { flex: 1 },
});
