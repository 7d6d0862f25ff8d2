import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { AS_TYPED, EmailField, PasswordField } from '@/components/shared/account/CredentialFields';
import { LostProjectsButton, useLostAccount } from '@/components/shared/account/LostProjects';
import { useAccountProblemText } from '@/components/shared/account/problems';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import { commonMessages } from '@/i18n/messages/common';
import { CAN_CHOOSE_SERVER } from '@/platform/server-address';
import { Button } from '@/ui/Button';
import { Field, FieldMessage } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useSession } from '@/components/shared/state/session';
import { useSignIn, type SignInField } from './useSignIn';

export function SignInForm() {
  const t = useMessages(accountMessages);
  const common = useMessages(commonMessages);
  const expired = useSession((state) => state.stored.expired);
  const form = useSignIn(expired ?? '');
  const { isNew, busy } = form;
  const lost = useLostAccount();
  const textOf = useAccountProblemText();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);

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
        {lost ? t.lost.hint(lost.name) : expired === undefined ? t.greetingHint : t.expired}
      </Text>
      <LostProjectsButton />
      {isNew && (
        <Field
          label={common.name}
          {...field('displayName')}
          autoComplete="name"
          onSubmitEditing={() => email.current?.focus()}
        />
      )}
      <EmailField ref={email} label={t.email} {...field('email')} onSubmitEditing={() => password.current?.focus()} />
      <PasswordField
        ref={password}
        isNew={isNew}
        label={t.password}
        {...field('password')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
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
        {form.canSignUp || isNew ? (
          <Button
            tall
            variant="outlined"
            label={isNew ? t.haveAccount : t.createAccount}
            disabled={busy}
            onPress={form.switchMode}
          />
        ) : (
          <Text variant="secondary" tone="accent" style={styles.note}>
            {t.problems.signUpClosed}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  greeting: { fontSize: 36, lineHeight: 42, textAlign: 'center' },
  note: { textAlign: 'center' },
  hint: { textAlign: 'center', marginTop: -6, marginBottom: 8 },
});
