import * as v from 'valibot';

export const PASSWORD_LENGTH = { least: 8, most: 1024 } as const;
export const LONGEST_DISPLAY_NAME = 100;

export type CredentialProblem = 'notAnEmail' | 'passwordMissing' | 'passwordLength' | 'badName';
const problem = (code: CredentialProblem) => code;

/** Addresses match in any letter case, and a keyboard's trailing space is no part of one. */
export const email = v.pipe(
  v.string(problem('notAnEmail')),
  v.trim(),
  v.maxLength(254, problem('notAnEmail')),
  v.regex(/^[^\s@\0-\x1f]+@[^\s@\0-\x1f]+$/, problem('notAnEmail')),
  v.normalize(),
  v.toLowerCase(),
);

const password = v.pipe(
  v.string(problem('passwordMissing')),
  v.nonEmpty(problem('passwordMissing')),
  v.maxLength(PASSWORD_LENGTH.most, problem('passwordLength')),
);

const newPassword = v.pipe(password, v.minLength(PASSWORD_LENGTH.least, problem('passwordLength')));

export const displayName = v.pipe(
  v.string(problem('badName')),
  v.trim(),
  v.maxLength(LONGEST_DISPLAY_NAME, problem('badName')),
  v.regex(/^[^\0-\x1f]*$/, problem('badName')),
);

/** The rules of the two forms, for the screen and the server alike. A rule's message is the code of its problem. */
export const signInForm = v.object({ email, password });
export const signUpForm = v.object({ email, password: newPassword, displayName: v.nullish(displayName, '') });
