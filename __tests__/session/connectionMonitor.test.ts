import { ConnectionMonitor } from '../../src/session/ConnectionMonitor';
import { createInvalidator } from '../../src/session/createInvalidator';
import {
  cacheFilled,
  editorClosed,
  editorOpened,
  problemDismissed,
  selectConnectionProblem,
  selectIsOffline,
} from '../../src/store/connectionSlice';
import { createStore } from '../../src/store/store';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

async function startMonitor({ isHealthy = false, hasNetwork = true } = {}) {
  const store = createStore();
  const environment = { isHealthy, hasNetwork };
  const checkTimes = [];
  const monitor = new ConnectionMonitor(store, {
    isServerHealthy: async () => {
      checkTimes.push(Date.now());
      return environment.isHealthy;
    },
    hasNetwork: async () => environment.hasNetwork,
  });
  await monitor.checkConnection();
  return {
    store,
    environment,
    checkTimes,
    monitor,
    getProblem: () => selectConnectionProblem(store.getState()),
  };
}

describe('an unreachable server', () => {
  it('is reported after retries at 1 s, 3 s and 9 s', async () => {
    const { checkTimes, getProblem } = await startMonitor();

    await jest.advanceTimersByTimeAsync(12_999);
    expect(getProblem()).toBeNull();
    await jest.advanceTimersByTimeAsync(1);

    expect(checkTimes).toEqual([0, 1000, 4000, 13_000]);
    expect(getProblem()).toBe('serverUnreachable');
  });

  it('does not cover an open editor', async () => {
    const { store, getProblem } = await startMonitor();
    store.dispatch(editorOpened());

    await jest.advanceTimersByTimeAsync(60_000);

    expect([getProblem(), selectIsOffline(store.getState())]).toEqual([
      null,
      true,
    ]);
  });

  it('is not reported to someone who has been editing during the outage', async () => {
    const { store, getProblem } = await startMonitor();
    store.dispatch(cacheFilled());
    store.dispatch(editorOpened());
    await jest.advanceTimersByTimeAsync(60_000);

    store.dispatch(editorClosed());

    expect(getProblem()).toBeNull();
  });

  it('is noticed again by itself when it answers', async () => {
    const { store, environment } = await startMonitor();
    await jest.advanceTimersByTimeAsync(60_000);

    environment.isHealthy = true;
    await jest.advanceTimersByTimeAsync(9000);

    expect(selectIsOffline(store.getState())).toBe(false);
  });

  it('is reported again in the next outage after a dismissal', async () => {
    const { store, monitor, getProblem } = await startMonitor();
    store.dispatch(problemDismissed());
    monitor.reportResponse();

    monitor.reportNetworkError();
    await jest.advanceTimersByTimeAsync(13_000);

    expect(getProblem()).toBe('serverUnreachable');
  });

  it('gets its retries when the network returns', async () => {
    const { environment, monitor, getProblem } = await startMonitor({
      hasNetwork: false,
    });
    await jest.advanceTimersByTimeAsync(60_000);

    environment.hasNetwork = true;
    await monitor.checkConnection();

    expect(getProblem()).toBeNull();
  });
});

describe('a device that reports no network', () => {
  it('is online while the server answers', async () => {
    const { store } = await startMonitor({
      isHealthy: true,
      hasNetwork: false,
    });

    expect(selectIsOffline(store.getState())).toBe(false);
  });

  it('shows the problem only while nothing is cached', async () => {
    const { store, getProblem } = await startMonitor({ hasNetwork: false });
    expect(getProblem()).toBe('noNetwork');

    store.dispatch(cacheFilled());

    expect(getProblem()).toBeNull();
  });

  it('does not repeat requests', async () => {
    const { monitor } = await startMonitor({ hasNetwork: false });

    expect(await monitor.waitForRetry(0)).toBe(false);
  });
});

describe('a network that is lost', () => {
  it('is noticed when a running check still succeeds', async () => {
    const { environment, monitor, getProblem } = await startMonitor({
      isHealthy: true,
    });
    monitor.checkConnection();
    Object.assign(environment, { isHealthy: false, hasNetwork: false });

    await monitor.reportNetworkChange();

    expect(getProblem()).toBe('noNetwork');
  });

  it('is noticed when the first check after the change still succeeds', async () => {
    const { environment, monitor, getProblem } = await startMonitor({
      isHealthy: true,
    });
    await monitor.reportNetworkChange();

    Object.assign(environment, { isHealthy: false, hasNetwork: false });
    await jest.advanceTimersByTimeAsync(1000);

    expect(getProblem()).toBe('noNetwork');
  });

  it('is noticed again when an earlier response arrives after the check', async () => {
    const { monitor, getProblem } = await startMonitor({ hasNetwork: false });

    monitor.reportResponse();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getProblem()).toBe('noNetwork');
  });

  it('is noticed when an earlier response arrives during the check', async () => {
    const { environment, monitor, getProblem } = await startMonitor({
      isHealthy: true,
    });
    Object.assign(environment, { isHealthy: false, hasNetwork: false });

    monitor.checkConnection();
    monitor.reportResponse();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getProblem()).toBe('noNetwork');
  });
});

it('turns a burst of invalidations into one refetch at its start and one at its end', async () => {
  const refetch = jest.fn(async () => undefined);
  const invalidateQueries = createInvalidator(refetch);

  for (let index = 0; index < 100; index++) {
    invalidateQueries(['items']);
  }
  await jest.runAllTimersAsync();

  expect(refetch).toHaveBeenCalledTimes(2);
});
