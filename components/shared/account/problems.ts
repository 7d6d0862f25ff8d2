import * as v from 'valibot';
import { PASSWORD_LENGTH, type CredentialProblem } from '@/core/sync/credentials';
import { ApiError } from '@/core/sync/protocol';
import { useMessages } from '@/i18n';
import { accountMessages } from '@/i18n/messages/account';
import type { NoAnswer } from '@/store/session/server-address';

/** The server's refusals that have a text of their own, each with the field that it stands below. */
const REFUSALS = {
  emailTaken: 'email',
  wrongPassword: 'password',
  wrongCredentials: 'form',
  tooManyAttempts: 'form',
  providerRefused: 'form',
  signUpClosed: 'form',
} as const;

export type AccountProblem = CredentialProblem | keyof typeof REFUSALS | NoAnswer | 'notAServer' | 'notStored';
export type AccountField = 'server' | 'displayName' | 'email' | 'password' | 'newPassword';
export type AccountProblems = Partial<Record<AccountField | 'form', AccountProblem>>;

export const problemsOfIssues = (issues: readonly v.BaseIssue<unknown>[]): AccountProblems =>
  Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));

export function problemsOfError(error: unknown, noAnswer: NoAnswer = 'unreachable'): AccountProblems {
  if (!(error instanceof ApiError)) return { form: noAnswer };
  const code = error.code as keyof typeof REFUSALS;
  return code in REFUSALS ? { [REFUSALS[code]]: code } : { form: 'unreachable' };
}

export function useAccountProblemText(): (problem: AccountProblem | undefined) => string | undefined {
  const { problems } = useMessages(accountMessages);
  return (problem) =>
    problem === 'passwordLength'
      ? problems[problem](PASSWORD_LENGTH.least, PASSWORD_LENGTH.most)
      : problem && problems[problem];
}
