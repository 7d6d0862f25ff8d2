import { createContext, use, useMemo, type ReactNode } from 'react';
import type { Catalogue } from './catalogue';
import { createFormats, type Formats } from './formats';
import type { Language } from './language';

export type { Formats };

const FormatsContext = createContext<Formats | null>(null);

export function LanguageProvider({ language, children }: { language: Language; children: ReactNode }) {
  const formats = useMemo(() => createFormats(language, new Date().getUTCFullYear()), [language]);
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}

export const useFormats = (): Formats => use(FormatsContext)!;

export const useMessages = <Messages,>(catalogue: Catalogue<Messages>): Messages => catalogue[useFormats().locale];
