import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useMessages } from '@/i18n';
import { reportMessages } from '@/i18n/messages/reports';
import { mail, print, type Printable } from '@/platform/print';
import { Button } from '@/ui/Button';
import { FieldMessage } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { useTheme } from '@/ui/theme';

/** E-mail and Print. A browser's print dialog is also its way to a PDF, so there both buttons open that. */
export function ReportActions({ printable }: { printable?: Printable }) {
  const t = useMessages(reportMessages);
  const { accent } = useTheme();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function run(action: typeof print | NonNullable<typeof mail>) {
    if (!printable) return;
    setBusy(true);
    setError(undefined);
    try {
      if ((await action(printable)) === 'noPrinter') setError(t.noPrinter);
    } catch {
      setError(t.failed);
    }
    setBusy(false);
  }

  const shared = { large: true, disabled: busy || !printable, style: styles.button };
  return (
    <>
      <FieldMessage error={error} hint={mail ? undefined : t.noAttaching} />
      <Row $gap={6} $wrap>
        {busy && <ActivityIndicator color={accent[11]} aria-label={t.preparing} />}
        <Button {...shared} icon={mail && 'print'} label={t.print} onPress={() => run(print)} />
        <Button
          {...shared}
          variant="solid"
          icon={mail && 'mail'}
          label={mail ? t.email : t.savePdf}
          onPress={() => run(mail ?? print)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
