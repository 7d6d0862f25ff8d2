import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { DARK, LIGHT, type Theme } from './palette';

/**
 * A hook for styles that depend on the theme, made once for each. For what mounts by the hundred: in a browser these
 * become classes, while a style object made during a render is processed again on every one.
 */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (theme: Theme) => Styles,
): () => Styles {
  const [light, dark] = [StyleSheet.create(make(LIGHT)), StyleSheet.create(make(DARK))];
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
