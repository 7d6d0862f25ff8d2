/** Hebrew, Arabic and the other scripts that run from right to left. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A user's text for the middle of a line, where its direction must not spread to what stands round it. */
export const isolated = (text: string): string => (RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text);

/** What stands before a user's text in a line, such that the line still takes its direction from that text. */
export const prefixFor = (text: string, prefix: string): string =>
  RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '') ? `\u200f\u2068${prefix}\u2069` : prefix;
