import { StyleSheet, View } from 'react-native';
import { STATUS_COLOURS } from '@/core/model/colours';
import { useFormats, useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { fieldMessages } from '@/i18n/messages/fields';
import { Checkbox } from '@/ui/Checkbox';
import { Dot } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { deselect, selectMore, useIsSelecting, useSelection } from '@/components/shared/batch/selection';
import type { Group } from './rows';

export function GroupHeader({ group: { status, tasks } }: { group: Group }) {
  const t = useMessages(fieldMessages);
  const batch = useMessages(batchMessages);
  const formats = useFormats();
  const selecting = useIsSelecting();
  const allSelected = useSelection(({ ids }) => ids !== null && tasks.every((task) => ids.has(task.id)));
  return (
    <View style={[styles.header, { backgroundColor: useTheme().accent[1] }]}>
      <Dot colour={STATUS_COLOURS[status]} size={10} />
      <Text variant="heading" tone="accent" role="heading" aria-level={2}>
        {t.statuses[status]}
      </Text>
      <Text variant="secondary" tone="accent" style={styles.count}>
        {formats.number(tasks.length)}
      </Text>
      {selecting && (
        <Checkbox
          hue="select"
          label={batch.selectGroup(t.statuses[status])}
          checked={allSelected}
          onChange={(on) => (on ? selectMore : deselect)(tasks.map((task) => task.id))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, paddingLeft: 17, flexDirection: 'row', alignItems: 'center', gap: 10 },
  count: { flex: 1 },
});
