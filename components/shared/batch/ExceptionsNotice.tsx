import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { Banner } from '@/ui/Banner';
import { usePresent } from '@/components/shared/state/project';
import { exceptionsTitle } from './exceptions';
import { ResultSheet } from './ResultSheet';
import { useSelection } from './selection';

/** "N tasks not changed", for as long as exactly those stay selected. */
export function ExceptionsNotice() {
  const t = useMessages(batchMessages);
  const present = usePresent();
  const exceptions = useSelection((selection) => selection.exceptions);
  if (!exceptions) return null;
  return (
    <Banner
      text={exceptionsTitle(t, exceptions)}
      action={t.details}
      onPress={() => present(<ResultSheet exceptions={exceptions} />)}
    />
  );
}
