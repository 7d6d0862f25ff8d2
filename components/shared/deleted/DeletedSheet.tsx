import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '@/core/time/wall';
import { wallAt, type Zone } from '@/core/time/zone';
import { useFormats, useMessages } from '@/i18n';
import { deletedMessages } from '@/i18n/messages/deleted';
import { syncMessages } from '@/i18n/messages/sync';
import { useFontScale } from '@/platform/text-size';
import { List } from '@/ui/List';
import { Button, IconButton } from '@/ui/Button';
import { ask } from '@/ui/Confirm';
import { Fill, Row } from '@/ui/Layout';
import { KEEP_OFFSET } from '@/ui/ScrollArea';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export interface DeletedItem {
  readonly id: string;
  readonly name: string;
  /** Ms since 1970. */
  readonly at: number;
  /** For a task, its id and those of the descendants that go with it. */
  readonly family?: readonly string[];
}

interface Handlers<Item> {
  zone: Zone;
  /** `what` names the item for a toast. */
  onRestore(item: Item, what: string): void;
  onErase(item: Item, what: string): void;
}

interface DeletedSheetProps<Item> extends Handlers<Item> {
  items: readonly Item[];
  hint: string;
}

/** Of a row whose buttons have gone below its text. */
const ROW_HEIGHT = 100;
/** With less room than this for the text, they do. */
const MIN_TEXT_WIDTH = 120;
const MOST_ROWS = 3.5;
/** The next row moves up under the finger, and must not take the second half of a double tap. */
const DOUBLE_TAP_MS = 350;

function DeletedRow<Item extends DeletedItem>({ item, zone, onRestore, onErase }: Handlers<Item> & { item: Item }) {
  const t = useMessages(deletedMessages);
  const sync = useMessages(syncMessages);
  const formats = useFormats();
  const minWidth = MIN_TEXT_WIDTH * useFontScale();
  const descendants = (item.family?.length ?? 1) - 1;
  const what = sync.named(item.name, descendants);
  const date = t.deletedOn(formats.date(dayOf(wallAt(zone, item.at))));
  const confirmErase = () =>
    ask({
      title: t.eraseQuestion(what),
      detail: t.eraseDetail,
      answers: [{ label: t.erase, danger: true, onPress: () => onErase(item, what) }],
    });
  return (
    <Row $gap={4} $wrap style={styles.row}>
      <Fill style={{ minWidth }}>
        <Text variant="strong" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="secondary" tone="accent">
          {descendants ? `${date}, ${t.withDescendants(descendants)}` : date}
        </Text>
      </Fill>
      <Row $gap={4}>
        <Button label={sync.restore} aria-label={t.restoreNamed(item.name)} onPress={() => onRestore(item, what)} />
        <IconButton icon="trash" hue="danger" label={t.eraseNamed(item.name)} onPress={confirmErase} />
      </Row>
    </Row>
  );
}

/** Recently deleted, for projects and for a project's tasks alike. */
export function DeletedSheet<Item extends DeletedItem>({
  items,
  hint,
  onRestore,
  ...handlers
}: DeletedSheetProps<Item>) {
  const t = useMessages(deletedMessages);
  const [countAtFirst] = useState(items.length);
  const height = Math.min(Math.max(countAtFirst, items.length), MOST_ROWS) * ROW_HEIGHT * useFontScale();
  const restoredAt = useRef(-Infinity);
  function restore(item: Item, what: string) {
    if (performance.now() - restoredAt.current < DOUBLE_TAP_MS) return;
    restoredAt.current = performance.now();
    onRestore(item, what);
  }
  return (
    <Sheet title={t.title} unscrolled>
      <Text variant="secondary" style={styles.hint}>
        {hint}
      </Text>
      {height > 0 && (
        <View style={[styles.list, { height }]}>
          <List
            data={items}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={KEEP_OFFSET}
            renderItem={({ item }) => <DeletedRow item={item} onRestore={restore} {...handlers} />}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 20, paddingBottom: 8 },
  list: { flexShrink: 1 },
  row: { paddingLeft: 20, paddingRight: 10, paddingVertical: 6, justifyContent: 'flex-end' },
});
