import { memo } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { TodoItem } from '@/core/edits/progress';
import { useMessages } from '@/i18n';
import { editorMessages } from '@/i18n/messages/editor';
import { haptics } from '@/platform/haptics';
import { Checkbox } from '@/ui/Checkbox';
import { ItemEditor } from '@/ui/EditableList';
import { ShortList } from '@/ui/Reorder/ShortList';
import { ItemAdder, type ItemAdderProps } from './ItemAdder';

interface Props {
  items: readonly TodoItem[];
  errorOf(id: string): string | undefined;
  onChange(items: readonly TodoItem[]): void;
  /** The field for the next item. */
  next: Omit<ItemAdderProps, 'label'>;
  /** Keeps typed text apart from the items until its field is left. Without it each keystroke is a change. */
  renaming?: { textOf(id: string): string | undefined; onType(id: string, text: string): void; onLeave(): void };
}

type ItemEvent = { done: boolean } | { text: string } | 'left' | 'deleted';

interface ItemProps {
  item: TodoItem;
  text: string;
  error?: string;
  onEvent(item: TodoItem, event: ItemEvent): void;
}

const Item = memo(function Item({ item, text, error, onEvent }: ItemProps) {
  return (
    <ItemEditor
      label={useMessages(editorMessages).todoText}
      text={text}
      error={error}
      struck={item.done}
      leading={<Checkbox label={item.text} checked={item.done} onChange={(done) => onEvent(item, { done })} />}
      onChangeText={(typed) => onEvent(item, { text: typed })}
      onBlur={() => onEvent(item, 'left')}
      onDelete={() => onEvent(item, 'deleted')}
    />
  );
});

/** A task's to-do list: tick, rename, delete, drag to move, and add. */
export function TodoItems({ items, errorOf, onChange, next, renaming }: Props) {
  const t = useMessages(editorMessages);
  const onEvent = useLatestCallback(({ id }: TodoItem, event: ItemEvent) => {
    if (event === 'left') return renaming?.onLeave();
    if (event === 'deleted') return onChange(items.filter((item) => item.id !== id));
    if ('done' in event) haptics.select();
    else if (renaming) return renaming.onType(id, event.text);
    onChange(items.map((item) => (item.id === id ? { ...item, ...event } : item)));
  });
  return (
    <View>
      <ShortList
        items={items}
        labelOf={(item) => item.text}
        onChange={onChange}
        renderItem={(item) => (
          <Item item={item} text={renaming?.textOf(item.id) ?? item.text} error={errorOf(item.id)} onEvent={onEvent} />
        )}
      />
      <ItemAdder label={t.addTodo} {...next} />
    </View>
  );
}
