const listeners: (() => void)[] = [];

window.addEventListener(
  'keydown',
  event => event.key === 'Escape' && listeners.at(-1)?.(),
  { capture: true },
);

export function addDismissListener(listener: () => void): () => void {
  listeners.push(listener);
  return () => listeners.splice(listeners.indexOf(listener), 1);
}
