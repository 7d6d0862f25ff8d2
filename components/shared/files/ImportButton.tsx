import { useMessages } from '@/i18n';
import { fileMessages } from '@/i18n/messages/files';
import { Button, IconButton } from '@/ui/Button';
import { useIsWide } from '@/ui/theme';
import { useImport } from './useImport';

/** For the top bar, where a phone has room for the icon only, or `large` for an empty screen. */
export function ImportButton({ large }: { large?: boolean }) {
  const { import: label } = useMessages(fileMessages);
  const start = useImport();
  const Control = useIsWide() || large ? Button : IconButton;
  return (
    <Control
      icon="fileOpen"
      label={label}
      onPress={() => start()}
      {...(large ? { large, variant: 'outlined' } : { variant: 'text' })}
    />
  );
}
