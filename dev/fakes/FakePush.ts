import { v4 as generateUuid } from 'uuid';
import type { Push, PushEvent } from '../../src/services/Push';

/** Answers the permission prompt with `permission`, and delivers what `emitEvent` is given. */
export class FakePush implements Push {
  readonly token = `fake-${generateUuid()}`;
  requestCount = 0;
  private readonly listeners = new Set<(event: PushEvent) => void>();

  constructor(private readonly permission: 'granted' | 'denied' = 'granted') {}

  async requestPermission() {
    this.requestCount++;
    return this.permission;
  }

  async getToken() {
    return this.requestCount > 0 && this.permission === 'granted'
      ? this.token
      : null;
  }

  onMessage(listener: (event: PushEvent) => void) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitEvent(event: PushEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
