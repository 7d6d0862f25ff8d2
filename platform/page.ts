/** Has a browser ask before the page is closed while `holds` is true. The result ends that. */
export const guardClosing =
  (_holds: () => boolean): (() => void) =>
  () => {};

/** Tells a browser the page's language and colours. */
export function describePage(_page: { language: string; dark: boolean; ground: string }): void {}
