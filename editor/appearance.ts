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
    document.body.style.setProperty('padding-bottom', `${height}px`),
  );
}

/** A font that loads after the content would lay the whole document out a second time. */
export function loadFonts(): Promise<unknown> {
  return Promise.allSettled(Array.from(document.fonts, font => font.load()));
}
