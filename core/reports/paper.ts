import type { Template } from './config';

/** In points, of which an inch has 72. */
export interface PageSize {
  readonly width: number;
  readonly height: number;
  readonly margin: number;
}

export type Paper = 'A4' | 'letter';

const LETTER_REGIONS = /^(US|CA|MX|PR|BZ|CR|GT|NI|PA|SV|CL|CO|VE|PH)$/;
const SIZES = { A4: [595, 842], letter: [612, 792] } as const;

export const paperFor = (region: string | null): Paper => (LETTER_REGIONS.test(region ?? '') ? 'letter' : 'A4');

export function pageOf(paper: Paper, template: Template): PageSize {
  const landscape = template === 'gantt';
  const [short, long] = SIZES[paper];
  return { width: landscape ? long : short, height: landscape ? short : long, margin: 34 };
}

/** The page's width on a screen, in CSS pixels. */
export const screenWidthOf = ({ width }: PageSize): number => Math.ceil((width * 96) / 72);

/** The CSS pixels inside the margins that every engine offers: WebKit prints 1.25 to the point, Chromium 1.33. */
export const printableArea = ({ width, height, margin }: PageSize) => ({
  width: (width - 2 * margin) * 1.25,
  height: (height - 2 * margin) * 1.25,
});
