import { createContext, type ReactNode, useContext, useEffect } from 'react';
import {
  Appearance as SystemAppearance,
  Platform,
  useColorScheme,
} from 'react-native';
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
  useEffect(() => {
    // The keyboard, share sheet and pickers follow the system's scheme.
    if (Platform.OS !== 'web') {
      SystemAppearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      );
    }
  }, [appearance]);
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
