import { StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { List } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { exceptionsTitle, type Exceptions } from './exceptions';

const ROW_HEIGHT = 62;

/** Names each task that a batch skipped, or changed only in part, and why. */
export function ResultSheet({ exceptions }: { exceptions: Exceptions }) {
  const t = useMessages(batchMessages);
  const rows = [
    ...exceptions.skipped.map((task) => ({ name: task.name, reason: t.wouldEndFirst })),
    ...exceptions.leftOut.map(({ task, why }) => ({ name: task.name, reason: t.omissions[why] })),
  ];
  return (
    <Sheet title={exceptionsTitle(t, exceptions)} unscrolled>
      <View style={[styles.list, { height: (Math.min(rows.length, 6) + 0.5) * ROW_HEIGHT }]}>
        <List
          data={rows}
          tabIndex={0}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <Text variant="strong">{item.name}</Text>
              <Text variant="secondary" tone="accent">
                {item.reason}
              </Text>
            </View>
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1 }, row: { paddingHorizontal: 20, paddingVertical: 8 } });
