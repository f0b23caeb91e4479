import type { HardwareKeyboard } from '../src/services/HardwareKeyboard';

function isScopeActive(scopeId: string): boolean {
  const { activeElement, body } = document;
  return (
    !document.querySelector('[aria-modal="true"]') &&
    (activeElement === body ||
      Boolean(activeElement?.closest(`#${CSS.escape(scopeId)}`)))
  );
}

/** Enter, Space and Tab belong to a focused button. */
function isButtonKey({ key, target }: KeyboardEvent): boolean {
  return (
    ['Enter', ' ', 'Tab'].includes(key) &&
    target instanceof HTMLButtonElement &&
    target.matches(':focus-visible')
  );
}

export const browserKeyboard: HardwareKeyboard = {
  addListener({ scopeId, onKeyPress, onCopy, onPaste }) {
    function handleKeyDown(event: KeyboardEvent) {
      const keyPress = {
        key: event.key,
        hasShift: event.shiftKey,
        // Windows reports AltGr, which types characters, as Control with Alt.
        hasCommand: (event.ctrlKey && !event.altKey) || event.metaKey,
      };
      const isForListener =
        isScopeActive(scopeId) && !event.isComposing && !isButtonKey(event);
      if (isForListener && onKeyPress(keyPress)) {
        event.preventDefault();
        event.stopPropagation();
      }
    }
    function handleCopy(event: ClipboardEvent) {
      const text = isScopeActive(scopeId)
        ? onCopy({ isCut: event.type === 'cut' })
        : undefined;
      if (text !== undefined) {
        event.clipboardData?.setData('text/plain', text);
        event.preventDefault();
      }
    }
    function handlePaste(event: ClipboardEvent) {
      const text = event.clipboardData?.getData('text/plain');
      if (text && isScopeActive(scopeId) && onPaste(text)) {
        event.preventDefault();
      }
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    document.addEventListener('keydown', handleKeyDown, options);
    document.addEventListener('copy', handleCopy, options);
    document.addEventListener('cut', handleCopy, options);
    document.addEventListener('paste', handlePaste, options);
    return () => controller.abort();
  },
};
