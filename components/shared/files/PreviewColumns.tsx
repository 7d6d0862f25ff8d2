import { MEANINGS, type Meaning } from '@/core/tables/headings';
import type { OrderUsed } from '@/core/tables/date-columns';
import { withMeaning } from '@/core/tables/meanings';
import type { Table } from '@/core/tables/table';
import { shortened } from '@/core/importing/shortened';
import type { DateOrder } from '@/core/typed/values';
import { useMessages } from '@/i18n';
import { tableMessages } from '@/i18n/messages/tables';
import { Button } from '@/ui/Button';
import { Choices } from '@/ui/Chip/Choices';
import { FieldMessage } from '@/ui/Field';
import type { IconName } from '@/ui/Icon';
import { Section } from '@/ui/Layout';
import { anchorOf, Menu, MenuItem, type Anchor } from '@/ui/Menu';
import { present } from '@/ui/Overlay';
import { AttributeRow } from '@/components/shared/fields/AttributeRow';
import { joinParts } from '@/components/shared/state/useEffectText';

const ICONS: Record<Meaning, IconName> = {
  name: 'edit',
  start: 'today',
  end: 'eventAvailable',
  duration: 'hourglass',
  percent: 'percent',
  status: 'radioButtonUnchecked',
  phase: 'layers',
  resources: 'group',
  predecessors: 'subdirectoryArrowRight',
  notes: 'notes',
  milestone: 'milestone',
  flag: 'flag',
  id: 'listAlt',
  outline: 'accountTree',
  skip: 'remove',
};

const LONGEST_QUOTE = 28;

/** A cell on one short line. */
export const quoted = (cell: string, limit = LONGEST_QUOTE): string =>
  shortened(
    cell
      .slice(0, 4 * limit)
      .replace(/\s+/g, ' ')
      .trim(),
    limit,
  );

/** A column's heading, or else its number. */
export function useColumnName({ headings }: Table): (column: number) => string {
  const t = useMessages(tableMessages);
  return (column) => quoted(headings[column] ?? '') || t.column(column + 1);
}

const firstCellIn = ({ rows }: Table, column: number) => rows.find(({ cells }) => cells[column]?.trim())?.cells[column];

/** Names the columns that go into the notes or are left out, for a line that stays in view. */
export function useSideColumnsText(table: Table, meanings: readonly Meaning[]): string | undefined {
  const t = useMessages(tableMessages);
  const nameOf = useColumnName(table);
  const [notes, skipped] = (['notes', 'skip'] as const).map((wanted) => {
    const names = meanings.flatMap((meaning, column) =>
      meaning === wanted && firstCellIn(table, column) ? nameOf(column) : [],
    );
    return quoted(names.filter((name) => name !== t.meanings.notes).join(', '));
  });
  return joinParts(notes && t.intoNotes(notes), skipped && t.skipped(skipped));
}

interface ColumnsProps {
  table: Table;
  meanings: readonly Meaning[];
  onChange(meanings: Meaning[]): void;
}

/** Each column that holds something, with its first cell and what it is read as. */
export function PreviewColumns({ table, meanings, onChange }: ColumnsProps) {
  const t = useMessages(tableMessages);
  const nameOf = useColumnName(table);
  const choose = (column: number, anchor: Anchor) =>
    present(
      <Menu anchor={anchor} label={nameOf(column)}>
        {MEANINGS.map((meaning) => (
          <MenuItem
            key={meaning}
            icon={ICONS[meaning]}
            label={t.meanings[meaning]}
            chosen={meaning === meanings[column]}
            onPress={() => onChange(withMeaning(meanings, column, meaning))}
          />
        ))}
      </Menu>,
    );
  return (
    <Section title={t.columns} tight>
      {meanings.map((meaning, column) => {
        const sample = firstCellIn(table, column);
        return (
          sample !== undefined && (
            <AttributeRow key={column} icon={ICONS[meaning]} label={nameOf(column)} note={quoted(sample)}>
              <Button
                label={t.meanings[meaning]}
                aria-label={`${nameOf(column)}: ${t.meanings[meaning]}`}
                trailing="keyboardArrowDown"
                onPress={(event) => choose(column, anchorOf(event))}
              />
            </AttributeRow>
          )
        );
      })}
    </Section>
  );
}

const ORDERS = ['dmy', 'mdy', 'ymd'] as const;

export function PreviewDateOrder({ used, onChange }: { used: OrderUsed; onChange(order: DateOrder): void }) {
  const t = useMessages(tableMessages);
  return (
    <Section title={t.dateOrder} tight>
      <Choices
        label={t.dateOrder}
        options={ORDERS.map((value) => ({ value, label: t.orders[value] }))}
        value={used.order}
        onChange={onChange}
      />
      <FieldMessage hint={used.assumed ? t.orderAssumed : undefined} />
    </Section>
  );
}
