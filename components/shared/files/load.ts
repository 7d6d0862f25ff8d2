/* eslint-disable @typescript-eslint/no-require-imports */

/**
 * The readers and writers, whose libraries are run on first use rather than at start-up. With `import()` a browser
 * would have to fetch them then, and it may be offline.
 */
export const load = {
  open: (): typeof import('@/core/files/open') => require('@/core/files/open'),
  exportAs: (): typeof import('@/core/files/export-as') => require('@/core/files/export-as'),
  paste: (): typeof import('@/core/tables/paste') => require('@/core/tables/paste'),
  writeTable: (): typeof import('@/core/tables/write-table') => require('@/core/tables/write-table'),
  preview: (): typeof import('./TablePreview') => require('./TablePreview'),
};
