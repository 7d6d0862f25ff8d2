import * as v from 'valibot';
import { LONGEST_DISPLAY_NAME, PASSWORD_LENGTH, type CredentialProblem } from '../core/sync/credentials';
import { ApiError } from '../core/sync/protocol';

const PHRASES: Record<CredentialProblem, string> = {
  notAnEmail: 'must be an e-mail address',
  passwordMissing: 'must be text, and not empty',
  passwordLength: `must have ${PASSWORD_LENGTH.least} to ${PASSWORD_LENGTH.most} characters`,
  badName: `must be one line of at most ${LONGEST_DISPLAY_NAME} characters`,
};

/** Checks a body or a query. The refusal names the field, and never repeats its value. */
export function readInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue);
  if (!field) throw new ApiError(400, 'badRequest', 'The body must be a JSON object.');
  const known = PHRASES[issue.message as CredentialProblem] as string | undefined;
  const phrase = known ?? (issue.input === undefined ? 'is required' : 'has the wrong type or form');
  throw new ApiError(400, 'badRequest', `${field} ${phrase}.`);
}
