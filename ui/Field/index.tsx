import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useMessages } from '@/i18n';
import { commonMessages } from '@/i18n/messages/common';
import { useAlert } from '@/platform/announce';
import { NO_OUTLINE, numberPadButton, useGrowingInput } from '@/platform/text-input';
import { scaledText } from '@/platform/text-size';
import { Icon, type IconName } from '../Icon';
import { Text, TEXT_STYLES } from '../Text';
import { TOUCH_TARGET, useTheme } from '../theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  invalid?: boolean;
  /** Without a background until it has the focus, for titles and list items. */
  bare?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  variant?: keyof typeof TEXT_STYLES;
  /** A fixed width, for numbers and times. Without one it takes the room that there is. */
  width?: number;
}

/** A text box. A multiline one grows with its text. */
export function Input({
  ref,
  label,
  invalid,
  bare,
  icon,
  trailing,
  variant = 'body',
  width,
  style,
  ...props
}: InputProps) {
  const theme = useTheme();
  const common = useMessages(commonMessages);
  const [focused, setFocused] = useState(false);
  const growing = useGrowingInput(ref, props);
  const plain = bare && !focused;
  const restingBorder = plain ? 'transparent' : theme.accent[5];
  const box = {
    backgroundColor: plain ? 'transparent' : theme.accent[3],
    borderColor: invalid ? theme.danger[9] : focused ? theme.accent[11] : restingBorder,
  };
  return (
    <View
      style={[styles.box, box, width === undefined ? styles.flexible : { width }, trailing ? styles.trailed : null]}
    >
      {icon && <Icon name={icon} size={20} />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={theme.accent[11]}
        selectionColor={theme.accent[8]}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        {...numberPadButton(common.done)}
        {...props}
        {...growing}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={scaledText([TEXT_STYLES[variant], styles.input, NO_OUTLINE, { color: theme.accent[12] }, style])}
      />
      {trailing}
    </View>
  );
}

/** Stands right below the field that it is about. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  useAlert(error);
  if (!error && !hint) return null;
  return (
    <Text variant="secondary" tone={error ? 'danger' : 'accent'} role={error ? 'alert' : undefined} aria-live="polite">
      {error ?? hint}
    </Text>
  );
}

/** An input with its label above and its error below. */
export function Field({ error, hint, ...props }: InputProps & { error?: string; hint?: string }) {
  return (
    <View style={styles.field}>
      <Text variant="chip" tone="accent" aria-hidden>
        {props.label}
      </Text>
      <View style={styles.line}>
        <Input invalid={Boolean(error)} {...props} />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 11, borderWidth: 1, borderRadius: 15 },
  flexible: { flex: 1, minWidth: 0 },
  trailed: { paddingRight: 0 },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET - 2, paddingVertical: 10, paddingHorizontal: 0 },
  field: { gap: 5 },
  line: { flexDirection: 'row' },
});
