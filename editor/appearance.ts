import { addHostListener } from './host';

/** Publishes the app's colour tokens as CSS variables, such as `--textMetadata`. */
export function installAppearance(): void {
  const { style } = document.documentElement;
  addHostListener('appearance', ({ colors, isDark, fontScale }) => {
    for (const [name, value] of Object.entries(colors)) {
      style.setProperty(`--${name}`, value);
    }
    style.setProperty('--fontScale', String(Math.min(fontScale, 2)));
    style.colorScheme = isDark ? 'dark' : 'light';
  });
  addHostListener('bottomPadding', ({ height }) =>
    style.setProperty('--bottomPadding', `${height}px`),
  );
}
