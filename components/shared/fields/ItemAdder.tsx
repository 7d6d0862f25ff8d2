import { StyleSheet, View } from 'react-native';
import { readChecklist } from '@/core/typed/checklist';
import { useMessages } from '@/i18n';
import { taskMessages } from '@/i18n/messages/tasks';
import { haptics } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { IconButton } from '@/ui/Button';
import { FieldMessage, Input } from '@/ui/Field';
import { Row } from '@/ui/Layout';

/** The text of a list's last field, and the items that it would add: one for each line. */
export interface NewItems {
  text: string;
  items: readonly { id: string; text: string; done: boolean }[];
}

export const NO_NEW_ITEMS: NewItems = { text: '', items: [] };

export interface ItemAdderProps {
  label: string;
  value: NewItems;
  /** What is wrong with a new item or, without an id, with the list as a whole. */
  errorOf(id?: string): string | undefined;
  onChange(value: NewItems): void;
  onAdd(): void;
}

/** The field at the end of a short list. Return adds its items and keeps the focus for the next. */
export function ItemAdder({ label, value: { text, items }, errorOf, onChange, onAdd }: ItemAdderProps) {
  const { inLine } = useMessages(taskMessages);
  const faulty = items.findIndex(({ id }) => errorOf(id));
  const fault = items[faulty] && errorOf(items[faulty].id);
  const error = errorOf() ?? (fault && items.length > 1 ? inLine(String(faulty + 1), fault) : fault);
  const add = () => items.length > 0 && (error ? haptics.refuse() : onAdd());
  const type = (typed: string) =>
    onChange({ text: typed, items: readChecklist(typed).map((item) => ({ ...item, id: newId() })) });
  return (
    <View style={styles.adder}>
      <Row $gap={4}>
        <Input
          multiline
          icon="add"
          label={label}
          placeholder={label}
          value={text}
          invalid={Boolean(error)}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={type}
          onSubmitEditing={add}
          style={styles.lines}
        />
        {items.length > 0 && <IconButton variant="solid" icon="check" label={`${label}: ${text}`} onPress={add} />}
      </Row>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ adder: { gap: 4, paddingTop: 4 }, lines: { maxHeight: 130 } });
