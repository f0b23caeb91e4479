/** `itemLimit`: the plan's items are used up. `adminControls`: a Business setting was chosen. */
export type UpgradeReason = 'itemLimit' | 'adminControls' | 'browse';

const listeners = new Set<(reason: UpgradeReason) => void>();

/** Opens the upgrade sheet for the current workspace. */
export function showUpgradeSheet(reason: UpgradeReason): void {
  listeners.forEach(listener => listener(reason));
}

/** Returns the listener's removal. */
export function addUpgradeRequestListener(
  listener: (reason: UpgradeReason) => void,
): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
