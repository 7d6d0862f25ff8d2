import { remark, type Remarks } from './remarks';

/** Text within a limit, never cut in the middle of a character. */
export function shortened(text: string, limit: number, remarks: Remarks = {}): string {
  if (text.length <= limit) return text;
  remark(remarks, 'shortened');
  return `${text.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
