import { ApiError, parseErrorResponse } from './errors';
import { fetchWithTimeout } from './fetchWithTimeout';

const REQUEST_TIMEOUT_MS = 20_000;

export interface ConnectionListener {
  reportResponse(): void;
  reportNetworkError(): void;
  /** Resolves with whether the request should be sent again. */
  waitForRetry(retryIndex: number): Promise<boolean>;
}

/** Sends requests with a timeout, and repeats the idempotent ones after a network error. */
export class RequestSender {
  private readonly lastWriteByUrl = new Map<string, Promise<Response>>();

  constructor(private readonly connection: ConnectionListener) {}

  /** Writes to one URL go in order, so that a retry cannot overwrite a later change. */
  async sendRequest(
    request: Request,
    isIdempotent: boolean,
  ): Promise<Response> {
    const sendRequest = () => this.sendWithRetries(request, isIdempotent);
    if (request.method === 'GET') {
      return sendRequest();
    }
    const write =
      this.lastWriteByUrl.get(request.url)?.then(sendRequest, sendRequest) ??
      sendRequest();
    this.lastWriteByUrl.set(request.url, write);
    try {
      return await write;
    } finally {
      if (this.lastWriteByUrl.get(request.url) === write) {
        this.lastWriteByUrl.delete(request.url);
      }
    }
  }

  private async sendWithRetries(
    request: Request,
    isIdempotent: boolean,
  ): Promise<Response> {
    for (let retryIndex = 0; ; retryIndex++) {
      try {
        const response = await fetchFromServer(request);
        // An earlier attempt, whose response was lost, has deleted the resource.
        const isAlreadyDeleted =
          retryIndex > 0 &&
          request.method === 'DELETE' &&
          response.status === 404;
        return isAlreadyDeleted
          ? new Response(null, { status: 204 })
          : response;
      } catch (error) {
        if (request.signal?.aborted) {
          throw error;
        }
        this.connection.reportNetworkError();
        if (
          !isIdempotent ||
          !(await this.connection.waitForRetry(retryIndex))
        ) {
          throw error;
        }
      }
    }
  }
}

/** Resolves with the error of a refused request. Rejects with a NetworkError when it is not the Sheaf server's. */
export async function readApiError(
  response: Response,
): Promise<ApiError | undefined> {
  if (response.ok) {
    return undefined;
  }
  const error = parseErrorResponse(
    response.status,
    await response.clone().text(),
  );
  if (error instanceof ApiError) {
    return error;
  }
  throw error;
}

async function fetchFromServer(request: Request): Promise<Response> {
  const response = await fetchWithTimeout(request, REQUEST_TIMEOUT_MS);
  await readApiError(response);
  return response;
}
