import { useEffect } from 'react';
import { guardClosing } from '@/platform/page';

/** Has a browser ask before a reload would drop a form's unsaved input. */
export function useClosingGuard(unsaved: boolean): void {
  useEffect(() => (unsaved ? guardClosing(() => true) : undefined), [unsaved]);
}
