import { useState } from 'react';
import { OFFICE_WEEK } from '@/core/edits/project';
import { remarksIn } from '@/core/importing/remarks';
import type { Project } from '@/core/plan/plan';
import type { TableImport } from '@/core/tables/import-table';
import type { Table } from '@/core/tables/table';
import { useFormats, useMessages } from '@/i18n';
import { remarkMessages } from '@/i18n/messages/remarks';
import { tableMessages } from '@/i18n/messages/tables';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { quoted, useColumnName } from './PreviewColumns';

const FIRST_LINES = 5;
const MORE_LINES = 100;

interface LinesProps<Item> {
  title: string;
  items: readonly Item[];
  textOf(item: Item): string;
  tone?: 'danger';
  hint?: string;
}

/** A list that may be thousands long, so it grows on request. */
function Lines<Item>({ title, items, textOf, tone, hint }: LinesProps<Item>) {
  const t = useMessages(tableMessages);
  const [shown, setShown] = useState(FIRST_LINES);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.slice(0, shown).map((item, index) => (
        <Text key={index} variant="secondary" tone={tone}>
          {textOf(item)}
        </Text>
      ))}
      {items.length > shown && (
        <Button
          variant="outlined"
          label={t.showMore(items.length - shown)}
          onPress={() => setShown(shown + MORE_LINES)}
        />
      )}
      {hint && (
        <Text variant="secondary" tone="accent">
          {hint}
        </Text>
      )}
    </Section>
  );
}

const weekKey = ({ workDays, workStart, workEnd }: Pick<Project, keyof typeof OFFICE_WEEK>) =>
  [...workDays, workStart, workEnd].join();

interface NoticesProps {
  table: Table;
  result: TableImport;
  otherSheets?: readonly string[];
  /** The table becomes a project, whose working week it decides. */
  isNew: boolean;
}

/** All that does not arrive as it is written: cells that could not be read, what was adjusted, and what is left out. */
export function PreviewNotices({ table, result, otherSheets = [], isNew }: NoticesProps) {
  const t = useMessages(tableMessages);
  const remarks = useMessages(remarkMessages);
  const formats = useFormats();
  const nameOf = useColumnName(table);
  const { project } = result.after;
  const days = project.workDays.map((weekday) => formats.weekday(weekday, 'short')).join(', ');
  const hasOwnWeek = isNew && weekKey(project) !== weekKey(OFFICE_WEEK);
  const adjusted = [
    ...(result.assumedYear ? [t.assumedYear(result.assumedYear)] : []),
    ...(hasOwnWeek ? [t.week(days, `${project.workStart}–${project.workEnd}`)] : []),
    ...remarksIn(result.remarks).map(([kind, count]) => remarks[kind](count)),
  ];
  const leftOut = [
    ...otherSheets.map(t.sheet),
    ...table.around.map(({ number, cells }) => t.inRow(number, quoted(cells.join(' '), 60))),
  ];
  return (
    <>
      <Lines
        title={t.unread}
        tone="danger"
        items={result.unread}
        textOf={({ row, column, text, why }) => t.why[why](t.place(row, nameOf(column)), quoted(text, 60))}
        hint={result.unread.some(({ why }) => why !== 'noName') ? t.keptInNotes : undefined}
      />
      <Lines title={t.adjusted} items={adjusted} textOf={String} />
      <Lines title={t.leftOut} items={leftOut} textOf={String} />
    </>
  );
}
