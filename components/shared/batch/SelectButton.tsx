import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { haptics } from '@/platform/haptics';
import { IconButton } from '@/ui/Button';
import { endSelection, selectOnly, useIsSelecting } from './selection';

/** For a view's toolbar: enters and leaves selection mode. */
export function SelectButton() {
  const t = useMessages(batchMessages);
  const selecting = useIsSelecting();
  const toggle = () => {
    haptics.select();
    if (selecting) endSelection();
    else selectOnly([]);
  };
  return (
    <IconButton
      icon="selectCheckBox"
      label={t.select}
      variant={selecting ? 'filled' : 'text'}
      hue={selecting ? 'select' : 'accent'}
      onPress={toggle}
    />
  );
}
