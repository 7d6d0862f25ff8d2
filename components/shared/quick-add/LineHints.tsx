import { ScrollView, StyleSheet, View } from 'react-native';
import { tagSuggestions, type Tag } from '@/core/typed/tags';
import type { TaskLine } from '@/core/typed/task-line';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { taskMessages } from '@/i18n/messages/tasks';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { useProject } from '@/components/shared/state/project';

const TAG_ICONS = { '@': 'group', '#': 'layers' } as const;

/** Of a long list, only the tags that would be created are shown, each once. */
const newTags = (lines: readonly TaskLine[]): Tag[] => {
  const tags = lines.flatMap(({ tags = [] }) => tags.filter(({ id }) => !id));
  return [...new Map(tags.map((tag) => [tag.mark + tag.name, tag])).values()];
};

interface Props {
  text: string;
  lines: readonly TaskLine[];
  /** Stands in the place of what the lines say. */
  summary?: string;
  onComplete(text: string): void;
}

/** Names that complete the tag being typed, and what has been understood so far. */
export function LineHints({ text, lines, summary, onComplete }: Props) {
  const t = useMessages(taskMessages);
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const suggestions = tagSuggestions(text, useProject().plan);
  const [first] = lines;
  const length = first?.milestone
    ? fields.milestone
    : first?.duration && formats.duration(first.duration.value, first.duration.unit);
  const label = summary ?? (lines.length > 1 ? fields.tasks(lines.length) : length);
  const tags = lines.length > 1 ? newTags(lines) : (first?.tags ?? []);
  if (!label && tags.length === 0 && suggestions.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" style={styles.strip} contentContainerStyle={styles.hints}>
      {suggestions.map(({ id, mark, name, completed }) => (
        <Button
          key={id ?? name}
          icon={TAG_ICONS[mark]}
          label={id ? name : t.newNamed(name)}
          onPress={() => onComplete(completed)}
        />
      ))}
      <View style={styles.hints}>
        {label && <Chip hue="select" label={label} />}
        {tags.map(({ id, mark, name }, index) => (
          <Chip key={index} hue="select" icon={TAG_ICONS[mark]} label={id ? name : t.newNamed(name)} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  hints: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
