import {
  type Colors,
  darkColors,
  darkPresenceColors,
  lightColors,
  lightPresenceColors,
} from './colors';

function createTheme(
  isDark: boolean,
  colors: Colors,
  presenceColors: string[],
) {
  const createShadow = (offsetY: number, blur: number, opacity: number) => ({
    boxShadow: `0 0 0 1px ${colors.outline}, 0 ${offsetY}px ${blur}px rgba(0, 0, 0, ${opacity})`,
  });
  return {
    isDark,
    colors,
    presenceColors,
    shadows: {
      card: createShadow(1, 6, 0.03),
      floating: createShadow(3, 14, 0.08),
      menu: createShadow(8, 28, 0.14),
      sheet: createShadow(-4, 20, 0.09),
      createButton: createShadow(4, 14, 0.2),
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;

export const lightTheme = createTheme(false, lightColors, lightPresenceColors);
export const darkTheme = createTheme(true, darkColors, darkPresenceColors);

/** The same colour for a user on every device. */
export function getPresenceColor(
  { presenceColors }: Theme,
  userId: string,
): string {
  const hash = Array.from(userId).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return presenceColors[hash % presenceColors.length];
}
