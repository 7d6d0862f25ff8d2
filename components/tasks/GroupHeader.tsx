import { StyleSheet, View } from 'react-native';
import { STATUS_COLOURS } from '@/core/model/colours';
import type { StatusGroup } from '@/core/queries/sort';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Dot } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

export function GroupHeader({ group: { status, tasks } }: { group: StatusGroup }) {
  const t = useMessages(fieldMessages);
  const formats = useFormats();
  return (
    <View style={[styles.header, { backgroundColor: useTheme().accent[1] }]}>
      <Dot colour={STATUS_COLOURS[status]} size={10} />
      <Text variant="heading" tone="accent" role="heading" aria-level={2}>
        {t.statuses[status]}
      </Text>
      <Text variant="secondary" tone="accent" style={styles.count}>
        {formats.number(tasks.length)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, paddingLeft: 17, flexDirection: 'row', alignItems: 'center', gap: 10 },
  count: { flex: 1 },
});
