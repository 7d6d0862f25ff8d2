import type * as Native from './haptics';

const none = () => {};

export const haptics: typeof Native.haptics = {
  navigate: none,
  select: none,
  lift: none,
  complete: none,
  refuse: none,
};
