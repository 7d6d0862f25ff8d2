import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Effect } from '@/core/edits/plan-edit';
import type { Task } from '@/core/plan/plan';
import { sameSpan } from '@/core/plan/position';
import { useFormats, useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { useAlert } from '@/platform/announce';
import { useFontScale } from '@/platform/text-size';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { usePlan, usePresent } from '@/components/shared/state/project';
import { ListSheet } from './ListSheet';

/** With less room than this for the text, the button goes below it. */
const MIN_TEXT_WIDTH = 150;

interface Props {
  text: string;
  tone: 'accent' | 'select' | 'danger';
  effect?: Effect;
}

/** What an edit of the selection will do and, on request, each task's dates before and after. */
export function Preview({ text, tone, effect }: Props) {
  const t = useMessages(batchMessages);
  const formats = useFormats();
  const present = usePresent();
  const { tasks, calendar } = usePlan();
  useAlert(tone === 'select' ? text : undefined);
  const moved = useMemo(
    () => (effect ? tasks.filter((task) => !sameSpan(task, effect.spanOf(task.id) ?? task)) : []),
    [tasks, effect],
  );
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  const describe = (task: Task) => ({
    name: task.name,
    detail: `${formats.span(task, calendar)} → ${formats.span({ ...task, ...effect!.spanOf(task.id) }, calendar)}`,
  });
  return (
    <Row $gap={6} style={styles.row}>
      <Text
        testID="batch-preview"
        variant="medium"
        tone={tone}
        aria-live="polite"
        style={[styles.text, { flexBasis }, moved.length === 0 && styles.alone]}
      >
        {text}
      </Text>
      {moved.length > 0 && (
        <Button
          hue="select"
          label={t.dates}
          onPress={() => present(<ListSheet title={t.newDates(moved.length)} rows={moved} describe={describe} />)}
          style={styles.dates}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
  alone: { textAlign: 'center' },
  dates: { flexShrink: 0 },
});
