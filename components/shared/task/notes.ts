const PREVIEW_LENGTH = 200;

/** The start of a task's notes, as one line. */
export const notesPreview = (notes: string): string => notes.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ').trim();
