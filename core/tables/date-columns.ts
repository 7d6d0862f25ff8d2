import type { Moment } from '../importing/source';
import type { DateOrder } from '../typed/values';
import { dependsOnOrder, fittingOrders, momentOf, writtenDate, type DateSurroundings } from './dates';
import type { Layout } from './read-table';
import type { Table } from './table';

export interface DateConventions extends DateSurroundings {
  /** The region's. */
  dateOrder: DateOrder;
}

/** By row of the table. */
export type DateColumn = (Moment | undefined)[];

export interface OrderUsed {
  order: DateOrder;
  /** The cells could be read in another order too, so this is the region's. */
  assumed: boolean;
}

/** The start and end columns. Each takes the order that its own cells fit, or else the one that both fit. */
export function readDateColumns(
  { rows }: Table,
  layout: Layout,
  conventions: DateConventions,
): { columns: Map<number, DateColumn>; order?: OrderUsed; lacksYear: boolean } {
  const { today } = conventions;
  const written = layout.meanings.flatMap((meaning, column) =>
    meaning === 'start' || meaning === 'end'
      ? { column, dates: rows.map(({ cells }) => writtenDate(cells[column] ?? '', conventions)) }
      : [],
  );
  const present = <Item>(list: (Item | undefined)[]) => list.filter((item) => item !== undefined);
  const all = written.flatMap(({ dates }) => present(dates));
  const orders = layout.dateOrder ? [layout.dateOrder] : [...new Set([conventions.dateOrder, 'dmy', 'mdy'] as const)];
  const shared = fittingOrders(all, orders, today);
  // A database writes midnight after every date, and means the day.
  const hasTimes = all.some(({ time }) => time);

  const columns = new Map<number, DateColumn>();
  for (const { column, dates } of written) {
    const own = fittingOrders(present(dates), orders, today);
    const order = shared.find((fitting) => own.includes(fitting)) ?? own[0]!;
    columns.set(
      column,
      dates.map((date) => date && momentOf(hasTimes ? date : { ...date, time: undefined }, order, today)),
    );
  }
  return {
    columns,
    lacksYear: all.some(({ lacksYear }) => lacksYear),
    order: all.some(dependsOnOrder) ? { order: shared[0]!, assumed: shared.length > 1 } : undefined,
  };
}
