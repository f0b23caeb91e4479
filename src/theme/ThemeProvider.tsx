import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './theme';

export type Appearance = 'system' | 'light' | 'dark';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: Appearance;
  children: ReactNode;
}) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

type StyleFactory<Styles> = (theme: Theme) => Styles;

const stylesByFactory = new WeakMap<
  StyleFactory<unknown>,
  Map<Theme, unknown>
>();

/** Runs `createStyles` once for each theme, however many components use it. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  const theme = useTheme();
  const stylesByTheme =
    stylesByFactory.get(createStyles) ?? new Map<Theme, unknown>();
  if (!stylesByTheme.has(theme)) {
    stylesByFactory.set(
      createStyles,
      stylesByTheme.set(theme, createStyles(theme)),
    );
  }
  return stylesByTheme.get(theme) as Styles;
}
