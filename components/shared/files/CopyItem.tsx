import { setStringAsync } from 'expo-clipboard';
import { useMessages } from '@/i18n';
import { tableMessages } from '@/i18n/messages/tables';
import { MenuItem } from '@/ui/Menu';
import { showToast } from '@/ui/Toast';
import { useProject } from '@/components/shared/state/project';
import { load } from './load';
import { useTableTexts } from './useTableTexts';

/** Puts tasks on the clipboard as a table, which a spreadsheet or the quick-add field takes. */
export function CopyItem({ ids }: { ids: ReadonlySet<string> }) {
  const t = useMessages(tableMessages);
  const texts = useTableTexts();
  const project = useProject();
  async function copy() {
    const { plan } = project;
    const { tableCells, tableText } = load.writeTable();
    const tasks = plan.tasks.filter(({ id }) => ids.has(id));
    // Android refuses a clip of more than about a megabyte.
    const copied = await setStringAsync(tableText(tableCells(plan, tasks, texts), '\t')).catch(() => false);
    showToast(copied ? { text: t.copied(tasks.length) } : { text: t.notCopied, error: true });
  }
  return <MenuItem label={t.copy} disabled={ids.size === 0} onPress={copy} />;
}
