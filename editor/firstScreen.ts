const CLASS_NAME = 'shows-first-screen';
const FULL_LAYOUT_DELAY_MS = 200;

/** Lays out only the first blocks until they are on screen; layout is the largest cost of opening a long document. */
export function showFirstScreen(): void {
  document.body.classList.add(CLASS_NAME);
  requestAnimationFrame(() => setTimeout(showAllBlocks, FULL_LAYOUT_DELAY_MS));
  for (const type of ['pointerdown', 'focusin']) {
    document.addEventListener(type, showAllBlocks, {
      once: true,
      capture: true,
    });
  }
}

export function showAllBlocks(): void {
  document.body.classList.remove(CLASS_NAME);
}
