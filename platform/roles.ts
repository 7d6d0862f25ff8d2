import type { ViewProps } from 'react-native';

/** Phones have no roles for choices in a menu, and read a checked menu item well. */
export const menuChoiceProps = (_role: 'menuitemcheckbox' | 'menuitemradio', checked: boolean): ViewProps => ({
  role: 'menuitem',
  'aria-checked': checked,
});

/** Makes a button one that is on or off; undefined leaves it a plain one. */
export const toggleProps = (on: boolean | undefined): ViewProps => ({ 'aria-selected': on });
