import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { STATUS_COLOURS } from '@/core/model/colours';
import { withFoldToggled, type TaskGroup } from '@/core/queries/groups';
import { useFormats, useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { fieldMessages } from '@/i18n/messages/fields';
import { Box } from '@/platform/Box';
import { haptics } from '@/platform/haptics';
import { Dot } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { ROUND_TARGET, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { toggleAll, useIsSelecting, useSelection } from '@/components/shared/batch/selection';
import { useProject, useProjectState } from '@/components/shared/state/project';
import { joinParts } from '@/components/shared/state/useEffectText';
import { SelectionMark } from './RowControls';

/** A tap folds the group. A hold selects its tasks, as does its box in selection mode. */
export const GroupHeader = memo(function GroupHeader({ group }: { group: TaskGroup }) {
  const t = useMessages(fieldMessages);
  const batch = useMessages(batchMessages);
  const formats = useFormats();
  const project = useProject();
  const selecting = useIsSelecting();
  const { key, tasks } = group;
  const allSelected = useSelection(({ ids }) => ids !== null && tasks.every((task) => ids.has(task.id)));
  const folded = useProjectState((state) => state.prefs.foldedGroups.includes(key));
  const name = 'status' in group ? t.statuses[group.status] : (group.phase?.name ?? t.noPhase);
  const toggleSelection = () => toggleAll(tasks);
  const toggleFold = () => {
    haptics.select();
    project.setPrefs({ foldedGroups: withFoldToggled(project.state.getState().prefs.foldedGroups, key) });
  };
  return (
    <Box baseStyle={styles.header}>
      {selecting && (
        <Touchable
          role="checkbox"
          aria-label={batch.selectGroup(name)}
          aria-checked={allSelected}
          onPress={toggleSelection}
          style={styles.box}
        >
          <SelectionMark selected={allSelected} />
        </Touchable>
      )}
      <Touchable aria-expanded={!folded} onPress={toggleFold} onLongPress={toggleSelection} style={styles.fold}>
        <Icon name={folded ? 'chevronRight' : 'keyboardArrowDown'} />
        {'status' in group && <Dot colour={STATUS_COLOURS[group.status]} size={10} />}
        <Box baseStyle={styles.text}>
          <Text variant="heading" tone="accent" role="heading" aria-level={2} numberOfLines={2}>
            {name}
          </Text>
          {'span' in group && (
            <Text variant="secondary" tone="accent">
              {joinParts(formats.days(group.span), t.tasks(tasks.length))}
            </Text>
          )}
        </Box>
        <Text variant="strong" tone="accent">
          {'span' in group ? formats.percent(group.percent) : formats.number(tasks.length)}
        </Text>
      </Touchable>
    </Box>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: 4, flexDirection: 'row', alignItems: 'center' },
  box: ROUND_TARGET,
  fold: {
    flex: 1,
    minHeight: TOUCH_TARGET + 4,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
});
