import { StyleSheet } from 'react-native';

import { theme, type Theme } from '@/constants/theme';

export function useTheme(): Theme {
  return theme;
}

/** Turns a style sheet written against the tokens into a hook. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const styles = StyleSheet.create(build(theme));
  return () => styles;
}
