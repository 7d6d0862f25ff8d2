import type { EditContext } from '../edits/draft';
import { assignOrders } from '../edits/order';
import { completeFields, readFields, type FieldsReading } from '../formats/read-fields';
import { remark, type Remarks } from '../importing/remarks';
import type { Change } from '../model/changes';
import type { Values } from '../model/groups';
import { TABLES, type Fields, type Table } from '../model/records';
import { createCalendar, type Calendar } from '../time/calendar';
import { checkLimit, RefusedFile, refusedValue, type Place } from './causes';
import { contentsOf, type Contents, type FileOrigin } from './contents';
import { placeImported, readFileTask, type Creation, type FileDates } from './import-tasks';
import { parseFile } from './json';
import type { Steps } from './steps';

export interface Imported {
  id: string;
  name: string;
  /** They create the project. */
  changes: Change[];
  remarks: Remarks;
}

const RECORDS_PER_STEP = 200;

const DATE_FIELDS = ['start', 'end', 'notBefore', 'createdAt', 'from', 'to'];

const isKey = (value: unknown) => typeof value === 'string' || typeof value === 'number';

/** Numbers a list so that no two records tie, since their new ids would break a tie differently. */
function separateOrders(list: readonly { fields: { order: number } }[]): void {
  const sorted = list.map(({ fields }) => fields).sort((a, b) => a.order - b.order);
  assignOrders(sorted.map(({ order }) => order)).forEach((order, index) => (sorted[index]!.order = order));
}

/** Turns a file's records into new ones. */
class Importer {
  private readonly remarks: Remarks = {};
  private readonly newIds = { phases: new Map(), resources: new Map(), tasks: new Map() } as {
    [T in Table]?: Map<string, string>;
  };
  private readonly now: number;
  private readonly total: number;
  private done = 0;
  private calendar?: Calendar;
  private readonly dates = new Map<object, FileDates>();

  constructor(
    private readonly contents: Contents,
    private readonly context: EditContext,
  ) {
    this.now = context.now();
    this.total = TABLES.reduce((sum, table) => sum + contents[table].length, 0);
    checkLimit('records', this.total);
  }

  *run(): Steps<Imported> {
    const project = (yield* this.create('project', (record) => record))[0]!;
    const specialDays = yield* this.create('specialDays', (record) => record);
    const ranges = specialDays.map(({ fields }) => fields);
    this.calendar = createCalendar(project.fields, ranges);
    project.fields.workDays = this.calendar.workDays;
    const phases = yield* this.create('phases', (record) => record);
    const resources = yield* this.create('resources', (record) => record);
    const tasks = yield* this.create('tasks', (record, place) => this.relinkTask(record, place));
    const todos = yield* this.create('todos', (record, place) => this.relinkTodo(record, place));
    const links = yield* this.create('links', (record, place) => this.relinkWait(record, place));
    const agreedPlans = yield* this.create('agreedPlans', (record, place) => this.relinkAgreed(record, place));

    const checklists = new Map<string, Creation<'todos'>[]>(tasks.map(({ recordId }) => [recordId, []]));
    for (const todo of todos) checkLimit('todosPerTask', checklists.get(todo.fields.taskId)!.push(todo));
    for (const list of [phases, tasks, ...checklists.values()]) separateOrders(list);

    const all = [project, ...specialDays, ...phases, ...resources, ...tasks, ...todos, ...links, ...agreedPlans];
    const { changes, cycles } = placeImported(all, this.dates);
    remark(this.remarks, 'cycles', cycles);
    return { id: project.recordId, name: project.fields.name, changes, remarks: this.remarks };
  }

  /** `relink` gives a record with its references renewed, or nothing to leave it out. */
  private *create<T extends Table>(
    table: T,
    relink: (record: Values, place: Place) => Values | undefined,
  ): Steps<Creation<T>[]> {
    // Taken out, so that their memory is free before the next table is read.
    const records = this.contents[table].splice(0);
    // A link may point at a task further down, so these get their ids first.
    const ids = this.newIds[table] && records.map((record, index) => this.renew(table, record, index + 1));
    const created: Creation<T>[] = [];
    let order: unknown = 0;
    for (const [index, record] of records.entries()) {
      if (++this.done % RECORDS_PER_STEP === 0) yield this.done / this.total;
      const place = { table, number: index + 1 };
      const relinked = record.deleted === true ? undefined : relink(record, place);
      if (!relinked) continue;
      // Without an order, a record stays behind the one before it.
      order = record.order ?? order;
      const fields = this.read(table, { ...relinked, order }, place);
      created.push({ table, recordId: ids?.[index] ?? this.context.newId(), fields });
    }
    return created;
  }

  private renew(table: Table, { id, deleted }: Values, number: number): string {
    const fresh = this.context.newId();
    if (id === undefined || deleted === true) return fresh;
    const place = { table, number, field: 'id' };
    const known = this.newIds[table]!;
    if (!isKey(id)) throw refusedValue(place, id);
    if (known.has(String(id))) throw new RefusedFile({ kind: 'value', place, value: id, problem: 'repeatedId' });
    known.set(String(id), fresh);
    return fresh;
  }

  private find(table: Table, id: unknown, place: Place, field: string): string | undefined {
    if (!isKey(id)) throw refusedValue({ ...place, field }, id, id === undefined ? 'required' : 'invalid');
    return this.newIds[table]!.get(String(id));
  }

  private relinkTask(task: Values, place: Place): Values {
    const follow = (table: Table, field: string, id = task[field]) => {
      if (id === undefined || id === null || id === '') return null;
      const found = this.find(table, id, place, field);
      if (!found) remark(this.remarks, 'references');
      return found ?? null;
    };
    const { resourceIds = [] } = task;
    if (!Array.isArray(resourceIds)) throw refusedValue({ ...place, field: 'resourceIds' }, resourceIds);
    return {
      ...task,
      phaseId: follow('phases', 'phaseId'),
      parentId: follow('tasks', 'parentId'),
      resourceIds: [...new Set(resourceIds.flatMap((id) => follow('resources', 'resourceIds', id) ?? []))],
    };
  }

  private relinkTodo(todo: Values, place: Place): Values | undefined {
    const taskId = this.find('tasks', todo.taskId, place, 'taskId');
    if (taskId) return { ...todo, taskId };
    remark(this.remarks, 'todos');
    return undefined;
  }

  private relinkWait(link: Values, place: Place): Values | undefined {
    const [fromId, toId] = ['fromId', 'toId'].map((field) => this.find('tasks', link[field], place, field));
    if (fromId && toId) return { ...link, fromId, toId };
    remark(this.remarks, 'references');
    return undefined;
  }

  /** Tasks that were deleted after the plan was agreed are in no file. */
  private relinkAgreed(agreed: Values, place: Place): Values {
    if (!Array.isArray(agreed.taskIds)) return agreed;
    const ids = agreed.taskIds.map((id) => this.find('tasks', id, place, 'taskIds'));
    const known = (list: unknown) => (Array.isArray(list) ? list.filter((_, index) => ids[index]) : list);
    return { ...agreed, taskIds: known(ids), starts: known(agreed.starts), ends: known(agreed.ends) };
  }

  private read<T extends Table>(table: T, record: Values, place: Place): Fields[T] {
    const task = table === 'tasks' ? readFileTask(record, this.calendar!, place) : undefined;
    const given = (task ?? readFields(table, record, 'public', this.calendar)) as FieldsReading<T>;
    const reading = given.ok ? completeFields(table, given.fields, undefined, this.now) : given;
    if (reading.ok) {
      if (task?.ok) this.dates.set(reading.fields, task.dates);
      return reading.fields as Fields[T];
    }
    const problem = reading.problems[0]!;
    const { field, code } = problem;
    const isDate = code === 'invalid' && DATE_FIELDS.includes(field);
    const why = { place: { ...place, field }, value: record[field], problem: isDate ? ('notADate' as const) : problem };
    throw new RefusedFile({ kind: 'value', ...why });
  }
}

/**
 * Reads a `.pj2` or legacy file into the changes that create its project, with new ids.
 * A file that is at fault throws a `RefusedFile`. It is parsed at once, so that the steps do not hold its bytes.
 */
export function importFile(bytes: Uint8Array, origin: FileOrigin, context: EditContext): Steps<Imported> {
  return new Importer(contentsOf(parseFile(bytes), origin), context).run();
}
