import { useState } from 'react';
import { Keyboard } from 'react-native';
import { RefusedFile } from '@/core/files/causes';
import type { Plan } from '@/core/plan/plan';
import type { DateConventions } from '@/core/tables/date-columns';
import { importTable, type TableImport, type TableTarget } from '@/core/tables/import-table';
import { meaningsOf } from '@/core/tables/meanings';
import type { Layout } from '@/core/tables/read-table';
import { tableOf, type Table } from '@/core/tables/table';
import { useMessages } from '@/i18n';
import { tableMessages } from '@/i18n/messages/tables';
import { thisDevice } from '@/store/device';
import { Button } from '@/ui/Button';
import { FieldMessage } from '@/ui/Field';
import { Divider } from '@/ui/Layout';
import { present, useOverlay } from '@/ui/Overlay';
import { Sheet } from '@/ui/Sheet';
import { Toggle } from '@/ui/Toggle';
import { useEffectText } from '@/components/shared/state/useEffectText';
import { PreviewColumns, PreviewDateOrder, useSideColumnsText } from './PreviewColumns';
import { PreviewNotices } from './PreviewNotices';
import { PreviewTasks } from './PreviewTasks';
import { withProgress } from './progress';
import { useCauseText } from './useCauseText';

export interface PreviewRequest {
  title: string;
  table: Table;
  otherSheets?: readonly string[];
  conventions: DateConventions;
  /** Asked anew each time, since a sync may change the plan while the preview is open. */
  target(): TableTarget;
  confirmLabel(count: number): string;
  /** Why the tasks cannot be added, if they cannot. */
  objection?(result: TableImport): string | undefined;
  onConfirm(result: TableImport): void;
}

interface Reading {
  table: Table;
  layout: Layout;
  /** The plan that pasted rows were fitted to. */
  plan?: Plan;
  result: TableImport | RefusedFile;
}

const planOf = (target: TableTarget) => ('plan' in target ? target.plan : undefined);

async function read(request: PreviewRequest, table: Table, given?: Layout): Promise<Reading> {
  const { title, conventions } = request;
  const target = request.target();
  const layout = given ?? { meanings: meaningsOf(table, conventions) };
  try {
    const steps = importTable(table, layout, target, conventions, thisDevice);
    return { table, layout, plan: planOf(target), result: await withProgress(title, (run) => run(steps)) };
  } catch (error) {
    // Another meaning for a column may cure it.
    if (error instanceof RefusedFile) return { table, layout, result: error };
    throw error;
  }
}

function TablePreview({ request, first }: { request: PreviewRequest; first: Reading }) {
  const t = useMessages(tableMessages);
  const causeText = useCauseText();
  const { close, isOpen } = useOverlay();
  const [reading, setReading] = useState(first);
  const { table, layout, result } = reading;
  const effectText = useEffectText();
  const sideColumns = useSideColumnsText(table, layout.meanings);
  const shown = result instanceof RefusedFile ? undefined : result;
  const change = (next: Table, chosen?: Layout) => void read(request, next, chosen).then(setReading);

  function objectionTo(outcome: Reading['result']): string | undefined {
    if (outcome instanceof RefusedFile) return causeText(outcome);
    return outcome.ids.length === 0 ? t.noNames : request.objection?.(outcome);
  }

  async function confirm() {
    const latest = planOf(request.target()) === reading.plan ? reading : await read(request, table, layout);
    // The second tap of a double tap finds the card closing.
    if (!isOpen()) return;
    if (latest.result instanceof RefusedFile || objectionTo(latest.result)) return setReading(latest);
    close();
    request.onConfirm(latest.result);
  }

  const objection = objectionTo(result);
  const footer = (
    <>
      <Divider />
      <FieldMessage hint={sideColumns} />
      <FieldMessage hint={shown?.finish && effectText.finish(shown.finish)} />
      <FieldMessage error={objection ?? (shown?.unread.length ? t.unreadCount(shown.unread.length) : undefined)} />
      <Button
        large
        variant="solid"
        label={request.confirmLabel(shown?.ids.length ?? 0)}
        disabled={objection !== undefined}
        onPress={confirm}
      />
    </>
  );
  return (
    <Sheet title={request.title} width={590} footer={footer}>
      {shown?.dateOrder && (
        <PreviewDateOrder used={shown.dateOrder} onChange={(dateOrder) => change(table, { ...layout, dateOrder })} />
      )}
      {shown && <PreviewNotices table={table} result={shown} otherSheets={request.otherSheets} isNew={!reading.plan} />}
      {shown && <PreviewTasks plan={shown.after} ids={shown.ids} />}
      <PreviewColumns
        table={table}
        meanings={layout.meanings}
        onChange={(meanings) => change(table, { ...layout, meanings })}
      />
      <Toggle
        label={t.hasHeadings}
        on={table.headings.length > 0}
        onChange={(on) => change(on && first.table.headings.length > 0 ? first.table : tableOf(table.all, on ? 0 : -1))}
      />
    </Sheet>
  );
}

let isOpening = false;

/** Shows what a table would add, and lets the user correct how it is read. Nothing is stored before they confirm. */
export async function previewTable(request: PreviewRequest): Promise<void> {
  if (isOpening) return;
  isOpening = true;
  Keyboard.dismiss();
  try {
    present(<TablePreview request={request} first={await read(request, request.table)} />);
  } finally {
    isOpening = false;
  }
}
