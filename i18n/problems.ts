import { useCallback } from 'react';
import type { Problem } from '@/core/model/problems';
import { problemMessages } from './messages/problems';
import { useMessages } from '.';

/** Gives the message for a problem, or undefined without one. */
export function useProblemText(): {
  (problem: Problem): string;
  (problem: Problem | undefined): string | undefined;
} {
  const t = useMessages(problemMessages);
  return useCallback(
    (problem?: Problem) => {
      const message = problem && t[problem.code];
      return (typeof message === 'function' ? message(problem?.limit ?? 0) : message) as string;
    },
    [t],
  );
}
