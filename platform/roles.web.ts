import type { ViewProps } from 'react-native';
import type * as Native from './roles';

export const menuChoiceProps: typeof Native.menuChoiceProps = (role, checked) =>
  ({ role, 'aria-checked': checked }) as unknown as ViewProps;

export const toggleProps: typeof Native.toggleProps = (on) => ({ 'aria-pressed': on }) as ViewProps;
