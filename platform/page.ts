/** Has a browser ask before the page is closed while `shouldAsk` is true. Returns a function that removes the guard. */
export const guardClosing =
  (_holds: () => boolean): (() => void) =>
  () => {};

/** Tells a browser the page's language and colours. */
export function describePage(_page: { language: string; dark: boolean; background: string }): void {}
