interface Failure {
  delayMs: number;
  retryTimeMs: number;
}

/** Doubles the delay before a key's next attempt with each consecutive failure. */
export class FailureBackoff {
  private readonly failures = new Map<string, Failure>();

  constructor(
    private readonly initialDelayMs: number,
    private readonly maxDelayMs: number,
  ) {}

  listDelayedKeys(): string[] {
    return [...this.failures]
      .filter(([, { retryTimeMs }]) => retryTimeMs > Date.now())
      .map(([key]) => key);
  }

  async runAttempt<Result>(
    key: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    try {
      const result = await attempt();
      this.failures.delete(key);
      return result;
    } catch (error) {
      const previous = this.failures.get(key);
      const delayMs = previous
        ? Math.min(2 * previous.delayMs, this.maxDelayMs)
        : this.initialDelayMs;
      this.failures.set(key, { delayMs, retryTimeMs: Date.now() + delayMs });
      throw error;
    }
  }
}
