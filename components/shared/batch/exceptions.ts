import type { BatchReport } from '@/core/edits/batch';
import type { batchMessages } from '@/i18n/messages/batch';

type BatchMessages = (typeof batchMessages)['en'];

/** The tasks that a batch does not change as asked. */
export type Exceptions = Pick<BatchReport, 'skipped' | 'leftOut' | 'changed'>;

export const partlyChanged = ({ leftOut }: Exceptions): number => new Set(leftOut.map(({ task }) => task)).size;

export const exceptionsTitle = (t: BatchMessages, exceptions: Exceptions): string =>
  exceptions.skipped.length ? t.notChanged(exceptions.skipped.length) : t.partly(partlyChanged(exceptions));
