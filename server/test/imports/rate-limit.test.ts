import { describe, expect, it } from 'vitest';
import { getWaitMs, isThrottled } from '../../src/imports/quip/rate-limit.ts';

describe('rate-limit headers', () => {
  it.each([
    [
      'a reset of 0',
      { 'x-ratelimit-remaining': '0', 'x-ratelimit-reset': '0' },
      true,
      60_000,
    ],
    [
      'an exhausted user quota',
      { 'x-ratelimit-remaining': '0', 'x-ratelimit-reset': '1040' },
      false,
      40_000,
    ],
    [
      'an exhausted company quota',
      {
        'x-company-ratelimit-remaining': '0',
        'x-company-ratelimit-reset': '1020',
      },
      true,
      20_000,
    ],
    [
      'Retry-After on success',
      { 'x-ratelimit-remaining': '9', 'retry-after': '600' },
      false,
      0,
    ],
  ])('waits for %s', (_name, headers, wasThrottled, expectedMs) => {
    expect(getWaitMs(new Headers(headers), wasThrottled, 1_000_000)).toBe(
      expectedMs,
    );
  });

  it('tells throttling from an outage', () => {
    expect(isThrottled(503, new Headers(), 'Over Rate Limit')).toBe(true);
    expect(
      isThrottled(503, new Headers({ 'x-ratelimit-remaining': '9' }), ''),
    ).toBe(false);
  });
});
