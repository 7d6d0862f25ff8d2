import { useState, type ComponentProps } from 'react';
import { PASSWORD_LENGTH } from '@/core/sync/credentials';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';

type FieldProps = ComponentProps<typeof Field>;

export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EmailField = (props: FieldProps) => (
  <Field {...AS_TYPED} inputMode="email" autoComplete="username" {...props} />
);

export function PasswordField({ isNew, ...props }: FieldProps & { isNew?: boolean }) {
  const t = useMessages(accountMessages);
  const [shown, setShown] = useState(false);
  return (
    <Field
      {...AS_TYPED}
      hint={isNew ? t.passwordHint(PASSWORD_LENGTH.least) : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={<Button variant="text" label={shown ? t.hide : t.show} onPress={() => setShown(!shown)} />}
      {...props}
    />
  );
}
