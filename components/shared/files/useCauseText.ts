import { FILE_LIMITS, RefusedFile, type Place } from '@/core/files/causes';
import { useMessages } from '@/i18n';
import { fileMessages } from '@/i18n/messages/files';
import { useProblemText } from '@/i18n/problems';

const LONGEST_QUOTE = 40;

function quote(value: unknown): string {
  const text = [...JSON.stringify(value).slice(0, 2 * LONGEST_QUOTE + 1)];
  return text.slice(0, LONGEST_QUOTE).join('') + (text.length > LONGEST_QUOTE ? '…' : '');
}

/** Gives the message for a refused file, naming the record, field and value at fault. Undefined for other errors. */
export function useCauseText(): (error: unknown) => string | undefined {
  const t = useMessages(fileMessages);
  const problemText = useProblemText();
  const recordName = ({ table, number }: Place) =>
    table && (table === 'project' ? t.records[table] : `${t.records[table]} ${number}`);
  return (error) => {
    if (!(error instanceof RefusedFile)) return undefined;
    const { why } = error;
    if (why.kind === 'limit') return t.limits[why.limit](FILE_LIMITS[why.limit]);
    if (why.kind === 'strayQuote') return t.strayQuote(why.row);
    if (why.kind !== 'value') return t.causes[why.kind];
    const { place, value, problem } = why;
    const where = [recordName(place), place.field].filter(Boolean).join(', ');
    const what = typeof problem === 'string' ? t.problems[problem] : problemText(problem);
    return `${where}${value === undefined ? '' : `: ${quote(value)}`}\n${what}.`;
  };
}
