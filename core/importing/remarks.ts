/** What an import had to change or leave out, in the order in which the user is told. */
export const REMARKS = [
  'headings',
  'byPosition',
  'elapsed',
  'intoHours',
  'lengthFromDates',
  'lastingMilestones',
  'lagShortened',
  'cycles',
  'references',
  'tooManyLinks',
  'shortened',
  'todos',
  'inactive',
  'costs',
  'work',
  'deadlines',
  'customFields',
  'baselines',
  'calendars',
  'specialDays',
] as const;

export type Remark = (typeof REMARKS)[number];

/** How often each applies. */
export type Remarks = { [R in Remark]?: number };

export function remark(remarks: Remarks, kind: Remark, times = 1): void {
  if (times > 0) remarks[kind] = (remarks[kind] ?? 0) + times;
}

/** Those that apply, with their counts. */
export const remarksIn = (remarks: Remarks): [Remark, number][] =>
  REMARKS.flatMap((kind) => (remarks[kind] ? [[kind, remarks[kind]]] : []));
