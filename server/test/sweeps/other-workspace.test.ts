import { beforeAll, describe, expect, it } from 'vitest';
import { createTestWorkspace } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createPopulatedWorkspace,
  PRIVATE_TEXT,
} from './populated-workspace.ts';
import { createExampleRequest, operations, sendRequest } from './requests.ts';

// These change only the caller's own rows, and succeed when there are none.
const SELF_SCOPED_OPERATIONS = [
  'PATCH /favorites',
  'DELETE /favorites/{itemId}',
];

const server = useTestServer();
let target;

beforeAll(async () => {
  target = await createPopulatedWorkspace(server);
});

describe('the owner of another workspace', () => {
  it.each(
    operations
      .filter(operation => operation['x-audience'] !== 'public')
      .map(operation => [operation.name, operation]),
  )('gets nothing from %s', async (name, operation) => {
    const { owner: outsider } = await createTestWorkspace(server);
    const request = createExampleRequest(
      operation,
      target.getExampleValues(operation),
    );
    const addressesTarget = target.ids.some(id =>
      JSON.stringify(request).includes(id),
    );

    const response = await sendRequest(
      server.url,
      outsider.token,
      operation,
      request,
    );

    expect(response.text ?? '').not.toContain(PRIVATE_TEXT);
    if (addressesTarget && !SELF_SCOPED_OPERATIONS.includes(name)) {
      expect(response.body.code, response.text).toBeOneOf([
        'forbidden',
        'not_found',
      ]);
    }
  });
});
