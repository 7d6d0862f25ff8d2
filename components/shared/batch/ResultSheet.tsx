import { useMessages } from '@/i18n';
import { batchMessages } from '@/i18n/messages/batch';
import { exceptionsTitle, type Exceptions } from './exceptions';
import { ListSheet } from './ListSheet';

/** Names each task that a batch skipped, or changed only in part, and why. */
export function ResultSheet({ exceptions }: { exceptions: Exceptions }) {
  const t = useMessages(batchMessages);
  const rows = [
    ...exceptions.skipped.map((task) => ({ name: task.name, detail: t.wouldEndFirst })),
    ...exceptions.leftOut.map(({ task, why }) => ({ name: task.name, detail: t.omissions[why] })),
  ];
  return <ListSheet title={exceptionsTitle(t, exceptions)} rows={rows} describe={(row) => row} />;
}
