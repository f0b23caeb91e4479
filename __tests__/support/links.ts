import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

export function receiveLink(url) {
  const { calls, results } = Linking.addEventListener.mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () =>
    activeCalls.forEach(([, listener]) => listener({ url })),
  );
}
