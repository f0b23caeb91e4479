export interface KeyPress {
  /** A `KeyboardEvent.key` value, such as `ArrowDown` or `a`. */
  key: string;
  hasShift: boolean;
  /** Control, or Command on a Mac. */
  hasCommand: boolean;
}

/** A handler that returns false or undefined leaves the event to the platform. */
export interface KeyboardListener {
  /** The `id` of the view that must contain the focus, unless nothing has the focus. */
  scopeId: string;
  onKeyPress(keyPress: KeyPress): boolean;
  /** Returns the text for the clipboard. */
  onCopy(options: { isCut: boolean }): string | undefined;
  onPaste(text: string): boolean;
}

/** Key presses and clipboard shortcuts, which React Native reports only inside a text input. */
export interface HardwareKeyboard {
  /** Returns the listener's removal. */
  addListener(listener: KeyboardListener): () => void;
}
