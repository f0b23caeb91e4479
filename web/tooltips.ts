/** Shows the accessibility label of a button without visible words as the browser's tooltip. */
export function installTooltips(): void {
  document.addEventListener('mouseover', ({ target }) => {
    const button = target instanceof Element ? target.closest('button') : null;
    if (button?.ariaLabel && !/\p{L}/u.test(button.textContent)) {
      button.title = button.ariaLabel;
    }
  });
}
