import type { ConnectionListener } from '../api/RequestSender';
import {
  type Reachability,
  reachabilityChanged,
} from '../store/connectionSlice';
import type { AppStore } from '../store/store';

const RETRY_DELAYS_MS = [1000, 3000, 9000];
const POLL_INTERVAL_MS = 9000;

interface ConnectionProbes {
  isServerHealthy(): Promise<boolean>;
  /** The device's own report. It only names the cause of a failed health check. */
  hasNetwork(): Promise<boolean>;
}

/** Decides `connection.reachability`. It checks the server's health from the first sign of trouble until the server answers. */
export class ConnectionMonitor implements ConnectionListener {
  private failureCount = 0;
  private responseCount = 0;
  private runningCheck?: Promise<void>;
  private checkTimer?: ReturnType<typeof setTimeout>;
  private readonly retryCallbacks = new Set<(shouldRetry: boolean) => void>();
  private isStopped = false;

  constructor(
    private readonly store: AppStore,
    private readonly probes: ConnectionProbes,
  ) {}

  /** Checks now, without waiting for the next retry. */
  readonly checkConnection = (): Promise<void> => {
    this.cancelScheduledCheck();
    this.runningCheck ??= this.runCheck().finally(() => {
      this.runningCheck = undefined;
    });
    return this.runningCheck;
  };

  /** A running check began on the previous network, which can also carry requests for a moment longer. */
  async reportNetworkChange(): Promise<void> {
    await this.runningCheck;
    await this.checkConnection();
    if (!this.checkTimer && !this.isStopped) {
      this.scheduleCheck(RETRY_DELAYS_MS[0]);
    }
  }

  reportResponse(): void {
    this.responseCount += 1;
    this.failureCount = 0;
    // The response may have been sent before the connection failed, so only a check ends the checks.
    if (this.checkTimer) {
      this.scheduleCheck(RETRY_DELAYS_MS[0]);
    }
    this.setReachability('reachable');
  }

  /** During an outage a check is already scheduled. */
  reportNetworkError(): void {
    if (this.getReachability() === 'reachable' && !this.isStopped) {
      this.checkConnection();
    }
  }

  waitForRetry(retryIndex: number): Promise<boolean> {
    if (
      retryIndex >= RETRY_DELAYS_MS.length ||
      this.isStopped ||
      isOutage(this.getReachability())
    ) {
      return Promise.resolve(false);
    }
    return new Promise(resolve => {
      const finishWait = (shouldRetry: boolean) => {
        clearTimeout(timer);
        this.retryCallbacks.delete(finishWait);
        resolve(shouldRetry);
      };
      const timer = setTimeout(
        () => finishWait(true),
        RETRY_DELAYS_MS[retryIndex],
      );
      this.retryCallbacks.add(finishWait);
    });
  }

  stop(): void {
    this.isStopped = true;
    this.cancelScheduledCheck();
    this.retryCallbacks.forEach(finishWait => finishWait(false));
  }

  private async runCheck(): Promise<void> {
    const previousResponseCount = this.responseCount;
    if (await this.probes.isServerHealthy()) {
      this.cancelScheduledCheck();
      this.reportResponse();
      return;
    }
    const hasNetwork = await this.probes.hasNetwork();
    if (this.isStopped) {
      return;
    }
    if (this.responseCount !== previousResponseCount) {
      this.scheduleCheck(RETRY_DELAYS_MS[0]);
      return;
    }
    this.failureCount = hasNetwork ? this.failureCount + 1 : 0;
    this.scheduleCheck(
      RETRY_DELAYS_MS[this.failureCount - 1] ?? POLL_INTERVAL_MS,
    );
    if (hasNetwork) {
      this.setReachability(
        this.failureCount > RETRY_DELAYS_MS.length
          ? 'serverUnreachable'
          : 'retrying',
      );
    } else {
      this.setReachability('noNetwork');
    }
  }

  private scheduleCheck(delayMs: number): void {
    this.cancelScheduledCheck();
    this.checkTimer = setTimeout(this.checkConnection, delayMs);
  }

  private cancelScheduledCheck(): void {
    clearTimeout(this.checkTimer);
    this.checkTimer = undefined;
  }

  private getReachability(): Reachability {
    return this.store.getState().connection.reachability;
  }

  private setReachability(reachability: Reachability): void {
    if (reachability === this.getReachability()) {
      return;
    }
    this.store.dispatch(reachabilityChanged(reachability));
    if (reachability !== 'retrying') {
      this.retryCallbacks.forEach(finishWait =>
        finishWait(reachability === 'reachable'),
      );
    }
  }
}

function isOutage(reachability: Reachability): boolean {
  return reachability === 'noNetwork' || reachability === 'serverUnreachable';
}
