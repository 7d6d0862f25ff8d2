import type { ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { IconButton } from '../Button';
import { FieldMessage, Input } from '../Field';
import { Fill, Row } from '../Layout';
import { keepToastOff } from '../Toast';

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
  function remove({ nativeEvent }: GestureResponderEvent) {
    keepToastOff(nativeEvent.pageY);
    onDelete();
  }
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
        <IconButton icon="close" label={t.deleteNamed(text)} onPress={remove} />
      </Row>
      <FieldMessage error={error} />
    </Fill>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  struck: { textDecorationLine: 'line-through' },
});
