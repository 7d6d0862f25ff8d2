import { randomBytes } from 'node:crypto';

/** Tells a write from the one that had the same version before a backup was restored. */
export const newMark = (): string => randomBytes(9).toString('base64url');
