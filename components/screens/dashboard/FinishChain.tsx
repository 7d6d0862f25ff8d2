import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { taskColour } from '@/core/model/colours';
import { chainToFinish } from '@/core/plan/dependencies';
import { useFormats, useMessages } from '@/i18n';
import { dashboardMessages } from '@/i18n/messages/dashboard';
import { Button } from '@/ui/Button';
import { Row, RowGroup, Section } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useOpenEditor } from '@/components/shared/editor/useOpenEditor';
import { usePlan } from '@/components/shared/state/project';
import { StatusMark } from '@/components/shared/task/StatusMark';
import { useOpenTasks } from './useOpenTasks';

const SHOWN_AT_FIRST = 4;
const SHOWN_PER_STEP = 20;

/** The open tasks that set the finish, from the earliest. A delay to any of them delays the project. */
export function FinishChain() {
  const t = useMessages(dashboardMessages);
  const formats = useFormats();
  const openEditor = useOpenEditor();
  const openTasks = useOpenTasks();
  const plan = usePlan();
  const chain = useMemo(() => chainToFinish(plan), [plan]);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (chain.length === 0) return null;
  return (
    <Section title={t.drivesFinish}>
      <RowGroup testID="finish-chain" style={styles.group}>
        {chain.slice(0, shown).map((task) => (
          <Touchable key={task.id} onPress={() => openEditor(task.id)} style={styles.task}>
            <StatusMark
              status={task.status}
              percent={task.percent}
              colour={taskColour(task)}
              milestone={task.milestone}
              size={20}
            />
            <Text variant="medium" numberOfLines={1} style={styles.name}>
              {task.name}
            </Text>
            <Text variant="secondary" tone="accent" style={styles.dates}>
              {formats.days(task)}
            </Text>
          </Touchable>
        ))}
        <Row $wrap $gap={0} style={styles.buttons}>
          {chain.length > shown && (
            <Button
              variant="text"
              label={t.moreInChain(chain.length - shown)}
              onPress={() => setShown(shown + SHOWN_PER_STEP)}
            />
          )}
          <Button
            variant="text"
            trailing="chevronRight"
            label={t.criticalTasks}
            onPress={() => openTasks({ critical: true })}
          />
        </Row>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { paddingLeft: 5, paddingRight: 5, gap: 0 },
  task: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderRadius: 15,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  name: { flex: 1 },
  dates: { maxWidth: '45%' },
  buttons: { justifyContent: 'space-between' },
});
