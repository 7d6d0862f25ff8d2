import type * as Native from './page';

export const guardClosing: typeof Native.guardClosing = (holds) => {
  const listener = (event: BeforeUnloadEvent) => holds() && event.preventDefault();
  addEventListener('beforeunload', listener);
  return () => removeEventListener('beforeunload', listener);
};

export const describePage: typeof Native.describePage = ({ language, dark, ground }) => {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = dark ? 'dark' : 'light';
  root.style.background = ground;
};
