import { useState, type ComponentProps, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { confirmationForm, emailForm, passwordForm } from '@/core/sync/credentials';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import { commonMessages } from '@/i18n/messages/common';
import { session } from '@/store/session/current';
import { Button } from '@/ui/Button';
import { useAskToDiscard } from '@/ui/Confirm';
import { FieldMessage, type Field } from '@/ui/Field';
import { useOnDismiss, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { EmailField, PasswordField } from './CredentialFields';
import {
  problemsOfError,
  problemsOfIssues,
  useAccountProblemText,
  type AccountField,
  type AccountProblems,
} from './problems';

type FieldProps = Omit<ComponentProps<typeof Field>, 'label'>;

interface CredentialSheetProps<Values> {
  title: string;
  detail: string;
  schema: v.GenericSchema<unknown, Values>;
  send(values: Values): Promise<void>;
  /** For the toast. */
  done: string;
  /** The label of a button that destroys something, in the place of Save. */
  danger?: string;
  /** The return key leads from a field that `hasNext` to the other one. */
  children(field: (name: AccountField, hasNext?: boolean) => FieldProps): ReactNode;
}

/** A form of one or two fields that the server has to answer. */
function CredentialSheet<Values>({
  title,
  detail,
  schema,
  send,
  done,
  danger,
  children,
}: CredentialSheetProps<Values>) {
  const common = useMessages(commonMessages);
  const textOf = useAccountProblemText();
  const askToDiscard = useAskToDiscard();
  const { close } = useOverlay();
  const [values, setValues] = useState<Partial<Record<AccountField, string>>>({
    email: '',
    password: '',
    newPassword: '',
  });
  const [problems, setProblems] = useState<AccountProblems>({});
  const [busy, setBusy] = useState(false);
  const [last, setLast] = useState<TextInput | null>(null);
  const typed = Boolean(values.email || values.newPassword);
  useOnDismiss(() => (typed ? askToDiscard(close) : close()));

  function submit() {
    if (busy) return;
    const form = v.safeParse(schema, values, { abortPipeEarly: true });
    setProblems(problemsOfIssues(form.issues ?? []));
    if (!form.success) return;
    setBusy(true);
    send(form.output).then(
      () => {
        close();
        showToast({ text: done });
      },
      (error) => {
        setProblems(problemsOfError(error));
        setBusy(false);
      },
    );
  }

  const field = (name: AccountField, hasNext?: boolean): FieldProps => ({
    ref: hasNext ? undefined : setLast,
    value: values[name],
    error: textOf(problems[name]),
    autoFocus: hasNext,
    submitBehavior: 'submit',
    returnKeyType: hasNext ? 'next' : 'go',
    onSubmitEditing: hasNext ? () => last?.focus() : submit,
    onChangeText(text) {
      setValues((before) => ({ ...before, [name]: text }));
      setProblems((before) => ({ ...before, [name]: undefined, form: undefined }));
    },
  });

  const footer = (
    <Button
      large
      variant="solid"
      hue={danger ? 'danger' : 'accent'}
      label={danger ?? common.save}
      disabled={busy}
      onPress={submit}
    />
  );
  return (
    <Sheet title={title} pinned={typed} footer={footer}>
      <Text>{detail}</Text>
      {children(field)}
      <FieldMessage error={textOf(problems.form)} />
    </Sheet>
  );
}

export function EmailSheet() {
  const t = useMessages(accountMessages);
  return (
    <CredentialSheet
      title={t.changeEmail}
      detail={t.changeEmailDetail}
      done={t.emailChanged}
      schema={emailForm}
      send={(form) => session.changeEmail(form)}
    >
      {(field) => (
        <>
          <EmailField label={t.newEmail} {...field('email', true)} />
          <PasswordField label={t.password} {...field('password')} />
        </>
      )}
    </CredentialSheet>
  );
}

export function PasswordSheet() {
  const t = useMessages(accountMessages);
  return (
    <CredentialSheet
      title={t.changePassword}
      detail={t.changePasswordDetail}
      done={t.passwordChanged}
      schema={passwordForm}
      send={(form) => session.changePassword(form)}
    >
      {(field) => (
        <>
          <PasswordField label={t.currentPassword} {...field('password', true)} />
          <PasswordField isNew label={t.newPassword} {...field('newPassword')} />
        </>
      )}
    </CredentialSheet>
  );
}

export function DeleteAccountSheet() {
  const t = useMessages(accountMessages);
  return (
    <CredentialSheet
      title={t.deleteAccount}
      detail={t.confirmWithPassword}
      done={t.accountDeleted}
      danger={t.deleteForGood}
      schema={confirmationForm}
      send={({ password }) => session.deleteAccount(password)}
    >
      {(field) => <PasswordField label={t.password} {...field('password')} autoFocus />}
    </CredentialSheet>
  );
}
