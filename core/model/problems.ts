export type ProblemCode =
  | 'required'
  | 'tooLong'
  | 'tooMany'
  | 'invalid'
  | 'nameTaken'
  | 'notANumber'
  | 'notATime'
  | 'unknownZone'
  | 'noWorkDay'
  | 'workEndNotAfterStart'
  | 'endBeforeStart'
  | 'negativeDuration'
  | 'outsideYears'
  | 'percentRange'
  | 'threeTimes'
  | 'shiftWithDates'
  | 'tooManyTasks'
  | 'tooManyTodos'
  | 'tooManyWaits'
  | 'tooManySpecialDays'
  | 'cycle'
  | 'taskGone';

/** Why input was refused, and the field to show that at. */
export interface Problem {
  readonly field: string;
  readonly code: ProblemCode;
  /** The limit that was passed. */
  readonly limit?: number;
  /** Which item of a list field is meant: its id or, for pasted lines, its number from 1. */
  readonly item?: string;
  /** The task that is meant, in an edit of several. */
  readonly taskId?: string;
}

export interface Refusal {
  readonly ok: false;
  /** Never empty. */
  readonly problems: readonly Problem[];
}

export const refuse = (field: string, code: ProblemCode, limit?: number): Refusal => ({
  ok: false,
  problems: [limit === undefined ? { field, code } : { field, code, limit }],
});

/** The first problem at a field or, given an item, at that item of a list field. */
export const problemAt = (problems: readonly Problem[], field: string, item?: string): Problem | undefined =>
  problems.find((problem) => problem.field === field && problem.item === item);
