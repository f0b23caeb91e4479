import { ApiError, NetworkError } from '../../../src/api/errors';
import {
  OUTBOX_RETRY_DELAY_MS,
  OutboxSender,
} from '../../../src/screens/chat/OutboxSender';
import {
  messageQueued,
  selectOutboxEntries,
} from '../../../src/store/outboxSlice';
import {
  pendingItemRemoved,
  pendingItemSaved,
} from '../../../src/store/pendingItemsSlice';
import { createStore } from '../../../src/store/store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `errorsByBody` lists the errors of each body's first attempts. */
async function sendMessages(bodies, errorsByBody, store = createStore()) {
  const attempts = [];
  const sender = new OutboxSender(store, async ({ body }) => {
    attempts.push(body);
    const error = errorsByBody[body]?.shift();
    if (error) {
      throw error;
    }
  });
  for (const body of bodies) {
    store.dispatch(
      messageQueued({
        workspaceId: 'workspace',
        roomId: 'room',
        clientId: body,
        body,
        createdAt: '',
      }),
    );
  }
  await jest.advanceTimersByTimeAsync(10 * OUTBOX_RETRY_DELAY_MS);
  sender.stop();
  return { attempts, entries: selectOutboxEntries(store.getState()) };
}

describe('the outbox', () => {
  it('keeps the order through a timeout, and does not retry a refused message', async () => {
    const { attempts, entries } = await sendMessages(['one', 'two', 'three'], {
      one: [new NetworkError('timeout')],
      two: [new ApiError({ code: 'not_found', message: 'room not found' })],
    });

    expect(attempts).toEqual(['one', 'one', 'two', 'three']);
    expect(entries).toMatchObject([{ body: 'two', status: 'failed' }]);
  });

  it('retries after a rate limit', async () => {
    const { entries } = await sendMessages(['one'], {
      one: [new ApiError({ code: 'rate_limited', message: 'rate limited' })],
    });

    expect(entries).toEqual([]);
  });

  it('sends to the room of an item that was created offline once the server has the item', async () => {
    const store = createStore();
    const notFoundErrors = [
      new ApiError({ code: 'not_found', message: 'room not found' }),
    ];
    store.dispatch(
      pendingItemSaved({ operation: 'create', item: { id: 'room' } }),
    );
    setTimeout(() => {
      notFoundErrors.pop();
      store.dispatch(pendingItemRemoved('room'));
    }, 500);

    const { entries } = await sendMessages(
      ['one'],
      { one: notFoundErrors },
      store,
    );

    expect(entries).toEqual([]);
  });
});
