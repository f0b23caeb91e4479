import type { Schemas } from '../api/types';
import { ObservableValue } from './ObservableValue';

export type PresenceEntry = Schemas['PresenceEntry'];

/** The other connections in an item. An entry expires unless it is renewed. */
export class PresenceTracker {
  readonly entries = new ObservableValue<PresenceEntry[]>([]);
  private readonly records = new Map<
    string,
    { entry: PresenceEntry; timer: ReturnType<typeof setTimeout> }
  >();

  applyEntries(entries: PresenceEntry[]): void {
    for (const entry of entries) {
      clearTimeout(this.records.get(entry.connectionId)?.timer);
      if (entry.ttlMs > 0) {
        const timer = setTimeout(
          () => this.applyEntries([{ ...entry, ttlMs: 0 }]),
          entry.ttlMs,
        );
        this.records.set(entry.connectionId, { entry, timer });
      } else {
        this.records.delete(entry.connectionId);
      }
    }
    if (entries.length > 0) {
      this.entries.setValue(
        [...this.records.values()].map(record => record.entry),
      );
    }
  }

  clearEntries(): void {
    this.applyEntries(
      this.entries.getValue().map(entry => ({ ...entry, ttlMs: 0 })),
    );
  }
}
