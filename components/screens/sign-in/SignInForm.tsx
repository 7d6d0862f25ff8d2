import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { PASSWORD_LENGTH } from '@/core/sync/credentials';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import { commonMessages } from '@/i18n/messages/common';
import { CAN_CHOOSE_SERVER } from '@/platform/server-address';
import { Button } from '@/ui/Button';
import { Field, FieldMessage } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useSession } from '@/components/shared/state/session';
import { useSignIn, type SignInField, type SignInProblem } from './useSignIn';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInForm() {
  const t = useMessages(accountMessages);
  const common = useMessages(commonMessages);
  const expired = useSession((state) => state.stored.expired);
  const form = useSignIn(expired ?? '');
  const { isNew, busy } = form;
  const [shown, setShown] = useState(false);
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);

  const textOf = (problem?: SignInProblem) =>
    problem === 'passwordLength'
      ? t.problems[problem](PASSWORD_LENGTH.least, PASSWORD_LENGTH.most)
      : problem && t.problems[problem];
  const field = (name: SignInField) => ({
    value: form.values[name],
    error: textOf(form.problems[name]),
    onChangeText: (text: string) => form.set(name, text),
    submitBehavior: 'submit' as const,
    returnKeyType: 'next' as const,
  });

  return (
    <Column $gap={12}>
      <Text variant="page" tone="accent" role="heading" aria-level={1} style={styles.greeting}>
        {isNew ? t.newGreeting : t.greeting}
      </Text>
      <Text variant="medium" style={styles.hint}>
        {expired === undefined ? t.greetingHint : t.expired}
      </Text>
      {isNew && (
        <Field
          label={common.name}
          {...field('displayName')}
          autoComplete="name"
          onSubmitEditing={() => email.current?.focus()}
        />
      )}
      <Field
        ref={email}
        label={t.email}
        {...field('email')}
        {...AS_TYPED}
        inputMode="email"
        autoComplete="username"
        onSubmitEditing={() => password.current?.focus()}
      />
      <Field
        ref={password}
        label={t.password}
        {...field('password')}
        {...AS_TYPED}
        hint={isNew ? t.passwordHint(PASSWORD_LENGTH.least) : undefined}
        secureTextEntry={!shown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={form.submit}
        trailing={<Button variant="text" label={shown ? t.hide : t.show} onPress={() => setShown(!shown)} />}
      />
      {CAN_CHOOSE_SERVER && (
        <Field
          label={t.server}
          {...field('server')}
          {...AS_TYPED}
          inputMode="url"
          returnKeyType="go"
          onBlur={form.settleServer}
          onSubmitEditing={form.submit}
        />
      )}
      <FieldMessage error={textOf(form.problems.form)} />
      <Column $gap={8}>
        <Button tall variant="solid" label={isNew ? t.createAccount : t.signIn} disabled={busy} onPress={form.submit} />
        {form.providers.map((provider) => (
          <Button
            key={provider.id}
            tall
            label={t.continueWith(provider.name)}
            disabled={busy}
            onPress={() => void form.continueWith(provider)}
          />
        ))}
        <Button
          tall
          variant="outlined"
          label={isNew ? t.haveAccount : t.createAccount}
          disabled={busy}
          onPress={form.switchMode}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  greeting: { fontSize: 36, lineHeight: 42, textAlign: 'center' },
  hint: { textAlign: 'center', marginTop: -6, marginBottom: 8 },
});
