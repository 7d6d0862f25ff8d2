import { StyleSheet, View } from 'react-native';
import { List } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const ROW_HEIGHT = 62;

interface Props<Row> {
  title: string;
  rows: readonly Row[];
  /** Called only for the rows in view. */
  describe(row: Row): { name: string; detail: string };
}

/** Any number of tasks, each with a line about it. */
export function ListSheet<Row>({ title, rows, describe }: Props<Row>) {
  return (
    <Sheet title={title} unscrolled>
      <View style={[styles.list, { height: (Math.min(rows.length, 8) + 0.5) * ROW_HEIGHT }]}>
        <List
          data={rows}
          tabIndex={0}
          renderItem={({ item }) => {
            const { name, detail } = describe(item);
            return (
              <View style={styles.row}>
                <Text variant="strong">{name}</Text>
                <Text variant="secondary" tone="accent">
                  {detail}
                </Text>
              </View>
            );
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1 }, row: { paddingHorizontal: 20, paddingVertical: 8 } });
