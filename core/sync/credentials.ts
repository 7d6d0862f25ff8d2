import * as v from 'valibot';

export const PASSWORD_LENGTH = { least: 8, most: 1024 } as const;
export const LONGEST_DISPLAY_NAME = 100;

export type CredentialProblem = 'notAnEmail' | 'passwordMissing' | 'passwordLength' | 'badName';
const problem = (code: CredentialProblem) => code;

/**
 * An address that an account may already have. Addresses match in any letter case, and a keyboard's trailing space is
 * no part of one.
 */
export const email = v.pipe(
  v.string(problem('notAnEmail')),
  v.trim(),
  v.maxLength(254, problem('notAnEmail')),
  v.regex(/^[^\s@\0-\x1f]+@[^\s@\0-\x1f]+$/, problem('notAnEmail')),
  v.normalize(),
  v.toLowerCase(),
);

/** Before the @: words between single dots, in any script. */
const MAILBOX = /^(?!\.)(?!.*\.[.@])[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]{1,64}@/u;
/** After it: at least two labels, none with a hyphen at an end, the last one starting with a letter. */
const DOMAIN = /@(?!.*(?:-\.|-$))(?:(?!-)[\p{L}\p{M}\p{N}-]{1,63}\.)+\p{L}[\p{L}\p{M}\p{N}-]{1,62}$/u;

/** An address that mail could reach. Signing in does not ask for this, since earlier accounts may have odder ones. */
export const newEmail = v.pipe(
  email,
  v.check((address) => address.length <= 254 && MAILBOX.test(address) && DOMAIN.test(address), problem('notAnEmail')),
);

const password = v.pipe(
  v.string(problem('passwordMissing')),
  v.nonEmpty(problem('passwordMissing')),
  v.maxLength(PASSWORD_LENGTH.most, problem('passwordLength')),
);

const newPassword = v.pipe(
  v.string(problem('passwordMissing')),
  v.minLength(PASSWORD_LENGTH.least, problem('passwordLength')),
  v.maxLength(PASSWORD_LENGTH.most, problem('passwordLength')),
);

export const displayName = v.pipe(
  v.string(problem('badName')),
  v.trim(),
  v.maxLength(LONGEST_DISPLAY_NAME, problem('badName')),
  v.regex(/^[^\0-\x1f]*$/, problem('badName')),
);

/** The rules of the forms, for the screen and the server alike. A rule's message is the code of its problem. */
export const signInForm = v.object({ email, password });
export const signUpForm = v.object({ email: newEmail, password: newPassword, displayName: v.nullish(displayName, '') });
export const confirmationForm = v.object({ password });
export const emailForm = v.object({ email: newEmail, password });
export const passwordForm = v.object({ password, newPassword });
