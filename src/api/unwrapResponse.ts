import { ApiError } from './errors';
import type { ErrorBody } from './types';

/** Resolves with the response's data, or rejects with an ApiError or a NetworkError. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: ErrorBody }>,
): Promise<Data> {
  const { data, error } = await request;
  if (error !== undefined) {
    throw new ApiError(error);
  }
  return data as Data;
}

/** Resolves with the rows of a list that has one page. */
export async function unwrapList<Row>(
  request: Promise<{ data?: { data: Row[] }; error?: ErrorBody }>,
): Promise<Row[]> {
  return (await unwrapResponse(request)).data;
}
