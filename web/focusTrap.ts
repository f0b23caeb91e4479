const TABBABLE_SELECTOR =
  ':is(a[href], button, input, textarea, [tabindex]):not(:disabled, [tabindex="-1"])';
const MENU_STEPS: Partial<Record<string, number>> = {
  ArrowUp: -1,
  ArrowDown: 1,
};

/** Topmost last. */
const dialogs: HTMLElement[] = [];

window.addEventListener(
  'keydown',
  event => {
    const dialog = dialogs.at(-1);
    const menuStep = MENU_STEPS[event.key];
    if (dialog && event.key === 'Tab') {
      event.preventDefault();
      moveFocus(dialog, TABBABLE_SELECTOR, event.shiftKey ? -1 : 1);
    } else if (menuStep && dialog?.querySelector('[role=menu]')) {
      event.preventDefault();
      moveFocus(dialog, '[role=menuitem]', menuStep);
    }
  },
  { capture: true },
);

/** Focuses the next or previous match of `selector`, and wraps around. */
function moveFocus(dialog: HTMLElement, selector: string, step: number): void {
  const controls = Array.from(
    dialog.querySelectorAll<HTMLElement>(selector),
  ).filter(control => control.offsetParent !== null);
  const index = controls.findIndex(
    control => control === document.activeElement,
  );
  const nextIndex =
    index === -1 ? Math.min(step, 0) : (index + step) % controls.length;
  controls.at(nextIndex)?.focus();
}

export function trapFocus(dialog: unknown): () => void {
  if (!(dialog instanceof HTMLElement)) {
    throw new Error('dialog is not an HTMLElement');
  }
  const opener = document.activeElement;
  dialogs.push(dialog);
  dialog.tabIndex = -1;
  if (!dialog.contains(opener)) {
    dialog.focus({ preventScroll: true });
  }
  return () => {
    dialogs.splice(dialogs.indexOf(dialog), 1);
    // The dialog's action may have focused an input elsewhere.
    const { activeElement, body } = document;
    const isFocusLost =
      activeElement === body || dialog.contains(activeElement);
    if (isFocusLost && opener instanceof HTMLElement) {
      opener.focus({ preventScroll: true });
    }
  };
}
