import { useMemo } from 'react';
import { RefusedFile } from '@/core/files/causes';
import { LIMITS } from '@/core/model/limits';
import type { Joining } from '@/core/tables/import-table';
import { useFormats, useMessages } from '@/i18n';
import { tableMessages } from '@/i18n/messages/tables';
import { taskMessages } from '@/i18n/messages/tasks';
import { useProblemText } from '@/i18n/problems';
import { showToast } from '@/ui/Toast';
import { useProject } from '@/components/shared/state/project';
import { useApply } from '@/components/shared/state/useApply';
import { conventionsIn } from './conventions';
import { load } from './load';
import { useCauseText } from './useCauseText';

/** A single typed line is no table, unless it has tabs, or a date after a comma or semicolon. */
const MAY_BE_A_TABLE = /[\t\n\r]|[;,][^;,]*\d[-./ ]\w+[-./ ]\d/;

export interface PastedTable {
  /** "Table, 5 rows" */
  label: string;
  /** Opens the preview, from which the user adds the tasks. */
  preview(joining: Joining, onAdded: (lastId: string) => void): void;
}

/** The table in the text of the quick-add field, if that is one. */
export function usePastedTable(text: string): PastedTable | undefined {
  const t = useMessages(tableMessages);
  const tasks = useMessages(taskMessages);
  const formats = useFormats();
  const causeText = useCauseText();
  const problemText = useProblemText();
  const project = useProject();
  const apply = useApply();
  const { zone } = project.plan.calendar;
  const table = useMemo(() => {
    try {
      return MAY_BE_A_TABLE.test(text) ? load.paste().pastedTable(text, conventionsIn(zone, formats)) : undefined;
    } catch (error) {
      if (error instanceof RefusedFile) return error;
      throw error;
    }
  }, [text, zone, formats]);
  if (!table) return undefined;
  if (table instanceof RefusedFile) {
    return { label: t.tooLarge, preview: () => showToast({ text: t.tooLarge, detail: causeText(table), error: true }) };
  }
  const full = problemText({ field: 'name', code: 'tooManyTasks', limit: LIMITS.tasks });
  return {
    label: t.table(table.rows.length),
    preview: (joining, onAdded) =>
      void load.preview().previewTable({
        title: t.pasted,
        table,
        conventions: conventionsIn(zone, formats),
        target: () => ({ plan: project.plan, ...joining }),
        confirmLabel: t.add,
        objection: ({ after }) => (after.tasks.length > LIMITS.tasks ? full : undefined),
        onConfirm({ changes, ids, after }) {
          const label = ids.length === 1 ? tasks.added(after.tasks.at(-1)!.name) : tasks.addedMany(ids.length);
          apply({ ok: true, changes }, label);
          onAdded(ids.at(-1)!);
        },
      }),
  };
}
