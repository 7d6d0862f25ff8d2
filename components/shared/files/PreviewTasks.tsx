import { StyleSheet, View } from 'react-native';
import { predecessorsOf } from '@/core/importing/predecessors';
import { taskColour } from '@/core/model/colours';
import { findTask, type Plan, type Task } from '@/core/plan/plan';
import { timeSpanOf } from '@/core/queries/summary';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { tableMessages } from '@/i18n/messages/tables';
import { Chip } from '@/ui/Chip';
import { Fill, Row, Section } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { StatusMark } from '@/components/shared/task/StatusMark';

const SHOWN = 4;
const MOST_CHIPS = 3;

function PreviewTask({ plan, task }: { plan: Plan; task: Task }) {
  const fields = useMessages(fieldMessages);
  const formats = useFormats();
  const length = task.milestone ? fields.milestone : formats.duration(task.durationValue, task.durationUnit);
  const facts = [
    formats.span(task, plan.calendar),
    task.durationMode === 'elapsed' ? `${length} (${fields.modes.elapsed})` : length,
    task.percent > 0 && formats.percent(task.percent),
    task.status === 'onHold' && fields.statuses.onHold,
  ];
  const phase = plan.phases.find(({ id }) => id === task.phaseId);
  const resources = plan.resources.filter(({ id }) => task.resourceIds.includes(id)).slice(0, MOST_CHIPS);
  const predecessors = predecessorsOf(plan, task).slice(0, MOST_CHIPS);
  return (
    <View role="listitem" style={styles.task}>
      <StatusMark
        status={task.status}
        percent={task.percent}
        colour={taskColour(task)}
        milestone={task.milestone}
        size={22}
      />
      <Fill>
        <Text variant="strong" numberOfLines={2}>
          {task.name}
        </Text>
        <Text variant="secondary" tone="accent">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Row $wrap $gap={4}>
          {phase && <Chip icon="layers" label={phase.name} />}
          {resources.map(({ id, name, colour }) => (
            <Chip key={id} colour={colour} label={name} />
          ))}
          {predecessors.map(({ id }, index) => (
            <Chip key={index} icon="subdirectoryArrowRight" label={findTask(plan, id)!.name} />
          ))}
        </Row>
        {task.notes !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {`${fields.notes}: ${task.notes.replace(/\n+/g, ' · ')}`}
          </Text>
        )}
      </Fill>
    </View>
  );
}

/** The first of the new tasks, as they will be. */
export function PreviewTasks({ plan, ids }: { plan: Plan; ids: readonly string[] }) {
  const t = useMessages(tableMessages);
  const formats = useFormats();
  const { accent } = useTheme();
  const tasks = ids.map((id) => findTask(plan, id)!);
  const extent = timeSpanOf(tasks);
  if (!extent) return null;
  return (
    <Section title={t.tasks}>
      <View role="list" style={[styles.card, { backgroundColor: accent[1], borderColor: accent[5] }]}>
        {tasks.slice(0, SHOWN).map((task, index) => (
          <PreviewTask key={index} plan={plan} task={task} />
        ))}
      </View>
      {tasks.length > SHOWN && (
        <Text variant="secondary" tone="accent">
          {t.more(tasks.length - SHOWN, formats.days(extent))}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 10, borderRadius: 20, borderWidth: 1 },
  task: { flexDirection: 'row', gap: 10 },
});
