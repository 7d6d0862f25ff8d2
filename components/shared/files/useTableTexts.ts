import type { ExportTexts } from '@/core/files/export-as';
import { useFormats, useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { tableMessages } from '@/i18n/messages/tables';

export function useTableTexts(): ExportTexts {
  const { meanings } = useMessages(tableMessages);
  const { statuses } = useMessages(fieldMessages);
  const separator = useFormats().typedNumber(0.5).includes(',') ? ';' : ',';
  return { headings: meanings, statuses, separator };
}
