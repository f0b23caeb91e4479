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
  const world = { isHealthy, hasNetwork };
  const checkTimes = [];
  const monitor = new ConnectionMonitor(store, {
    isServerHealthy: async () => {
      checkTimes.push(Date.now());
      return world.isHealthy;
    },
    hasNetwork: async () => world.hasNetwork,
  });
  await monitor.checkConnection();
  return {
    store,
    world,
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
    const { store, world } = await startMonitor();
    await jest.advanceTimersByTimeAsync(60_000);

    world.isHealthy = true;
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
    const { world, monitor, getProblem } = await startMonitor({
      hasNetwork: false,
    });
    await jest.advanceTimersByTimeAsync(60_000);

    world.hasNetwork = true;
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

it('turns a burst of invalidations into one refetch at its start and one at its end', async () => {
  const refetch = jest.fn(async () => undefined);
  const invalidateQueries = createInvalidator(refetch);

  for (let index = 0; index < 100; index++) {
    invalidateQueries(['items']);
  }
  await jest.runAllTimersAsync();

  expect(refetch).toHaveBeenCalledTimes(2);
});
