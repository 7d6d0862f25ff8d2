import { PickerRow } from '@/components/shared/fields/AttributeRow';
import { useSession } from '@/components/shared/state/session';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import { session } from '@/store/session/current';
import { Button } from '@/ui/Button';
import { ask } from '@/ui/Confirm';
import { Divider, RowGroup } from '@/ui/Layout';
import { present } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { DeleteAccountSheet, EmailSheet, PasswordSheet } from './CredentialSheets';
import { LostProjectsButton } from './LostProjects';

const MASK = '••••';

export function AccountSheet() {
  const t = useMessages(accountMessages);
  const user = useSession((state) => state.stored.account?.user);
  if (!user) return null;
  const { email, displayName } = user;

  const deleteNow = () =>
    session.deleteAccount().then(
      () => showToast({ text: t.accountDeleted }),
      () => showToast({ text: t.problems.unreachable, error: true }),
    );
  const confirmDelete = () =>
    ask({
      title: t.deleteQuestion,
      detail: t.deleteDetail,
      answers: [
        {
          label: t.deleteAccount,
          danger: true,
          onPress: () => (email ? present(<DeleteAccountSheet />) : deleteNow()),
        },
      ],
    });

  return (
    <Sheet title={t.account}>
      {email ? (
        <RowGroup>
          <PickerRow icon="mail" label={t.email} value={email} onPress={() => present(<EmailSheet />)} />
          <Divider />
          <PickerRow icon="lock" label={t.password} value={t.change} onPress={() => present(<PasswordSheet />)}>
            <Text variant="medium">{MASK}</Text>
          </PickerRow>
        </RowGroup>
      ) : (
        <Text>{t.byProvider(displayName)}</Text>
      )}
      <LostProjectsButton />
      <Button large hue="danger" icon="trash" label={t.deleteAccount} onPress={confirmDelete} />
    </Sheet>
  );
}
