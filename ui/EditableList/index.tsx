import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { IconButton } from '../Button';
import { FieldMessage, Input } from '../Field';
import { Fill, Row } from '../Layout';

interface ItemEditorProps {
  label: string;
  text: string;
  error?: string;
  /** A control before the text, such as a checkbox. */
  leading?: ReactNode;
  struck?: boolean;
  onChangeText(text: string): void;
  onBlur?(): void;
  onDelete(): void;
}

/** An item of a short list: its text, renamed in place, and a button that deletes it. */
export function ItemEditor({ label, text, error, leading, struck, onChangeText, onBlur, onDelete }: ItemEditorProps) {
  const t = useMessages(commonMessages);
  return (
    <Fill>
      <Row $gap={0} style={styles.top}>
        {leading}
        <Input
          bare
          multiline
          submitBehavior="blurAndSubmit"
          label={label}
          value={text}
          invalid={Boolean(error)}
          onChangeText={(typed) => onChangeText(typed.replace(/\s*\n\s*/g, ' '))}
          onBlur={onBlur}
          style={struck && styles.struck}
        />
        <IconButton icon="close" label={t.deleteNamed(text)} onPress={onDelete} />
      </Row>
      <FieldMessage error={error} />
    </Fill>
  );
}

interface ItemAdderProps {
  label: string;
  text: string;
  error?: string;
  onChangeText(text: string): void;
  onAdd(): void;
}

/** The field at the end of a short list. Return adds the item and keeps the focus for the next. */
export function ItemAdder({ label, text, error, onChangeText, onAdd }: ItemAdderProps) {
  const add = () => text.trim() && onAdd();
  return (
    <View style={styles.adder}>
      <Row $gap={4}>
        <Input
          icon="add"
          label={label}
          placeholder={label}
          value={text}
          invalid={Boolean(error)}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={onChangeText}
          onSubmitEditing={add}
        />
        {text.trim() !== '' && <IconButton look="solid" icon="check" label={`${label}: ${text}`} onPress={add} />}
      </Row>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  struck: { textDecorationLine: 'line-through' },
  adder: { gap: 4, paddingTop: 4 },
});
