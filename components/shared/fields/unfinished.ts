import type { Problem, ProblemCode } from '@/core/model/problems';

/** Problems of half-typed values: "" before a name, "9:" before "9:30", an end of "1" before "17". */
const WHILE_TYPING: readonly ProblemCode[] = ['required', 'notANumber', 'notATime', 'workEndNotAfterStart'];

// The rules call a percent that is no number invalid.
const isUnfinished = ({ field, code }: Problem) =>
  WHILE_TYPING.includes(code) || (field === 'percent' && code === 'invalid');

/** The problems for a form to show. A half-typed value is no mistake until the user has `attempted` to save it. */
export const shownProblems = (problems: readonly Problem[], attempted: boolean): readonly Problem[] =>
  attempted ? problems : problems.filter((problem) => !isUnfinished(problem));
