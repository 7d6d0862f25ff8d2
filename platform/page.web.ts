import type * as Native from './page';

export const guardClosing: typeof Native.guardClosing = (shouldAsk) => {
  const listener = (event: BeforeUnloadEvent) => shouldAsk() && event.preventDefault();
  addEventListener('beforeunload', listener);
  return () => removeEventListener('beforeunload', listener);
};

export const describePage: typeof Native.describePage = ({ language, dark, background }) => {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = dark ? 'dark' : 'light';
  root.style.background = background;
};
