import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from '../../../src/screens/auth/useCountdown';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('counts the time during which timers were suspended', () => {
  const { result } = renderHook(() => useCountdown(30_000));

  jest.setSystemTime(20_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(9);
});
