import { View } from 'react-native';
import type { TodoItem } from '@/core/edits/progress';
import { useMessages } from '@/i18n';
import { editorMessages } from '@/i18n/messages/editor';
import { haptics } from '@/platform/haptics';
import { Checkbox } from '@/ui/Checkbox';
import { ItemAdder, ItemEditor } from '@/ui/EditableList';
import { ShortList } from '@/ui/Reorder/ShortList';

interface Props {
  items: readonly TodoItem[];
  errorOf(id: string): string | undefined;
  onChange(items: readonly TodoItem[]): void;
  /** The field for the next item. */
  next: { text: string; error?: string; onChangeText(text: string): void; onAdd(): void };
}

/** A task's to-do list: tick, rename, delete, drag to move, and add. */
export function TodoItems({ items, errorOf, onChange, next }: Props) {
  const t = useMessages(editorMessages);
  const update = (item: TodoItem, change: Partial<TodoItem>) =>
    onChange(items.map((other) => (other === item ? { ...item, ...change } : other)));
  const tick = (item: TodoItem, done: boolean) => {
    haptics.select();
    update(item, { done });
  };
  return (
    <View>
      <ShortList
        items={items}
        labelOf={(item) => item.text}
        onChange={onChange}
        renderItem={(item) => (
          <ItemEditor
            label={t.todoText}
            text={item.text}
            error={errorOf(item.id)}
            struck={item.done}
            leading={<Checkbox label={item.text} checked={item.done} onChange={(done) => tick(item, done)} />}
            onChangeText={(text) => update(item, { text })}
            onDelete={() => onChange(items.filter((other) => other !== item))}
          />
        )}
      />
      <ItemAdder label={t.addTodo} {...next} />
    </View>
  );
}
