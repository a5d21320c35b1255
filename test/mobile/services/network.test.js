import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../../mobile/src/services/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.buzzerlog.test';

test('reachability checks go to the backend', () => {
  createNetwork(API_URL);

  const [{ reachabilityUrl }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://api.buzzerlog.test/health');
});

test.each([
  [200, true],
  [503, false],
])('a %i health response gives reachability %s', async (status, expectedReachability) => {
  createNetwork(API_URL);

  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;
  expect(await reachabilityTest({ status })).toBe(expectedReachability);
});

test.each([
  ['a reachable connection is online', true, true, true],
  ['a connection that is not checked yet is online', true, null, true],
  ['an undetermined state is online', null, null, true],
  ['Wi-Fi without internet access is offline', true, false, false],
  ['no connection is offline', false, null, false],
])('%s', (_title, isConnected, isInternetReachable, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork(API_URL).subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('subscribe returns the unsubscribe function of NetInfo', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

  expect(createNetwork(API_URL).subscribe(jest.fn())).toBe(unsubscribe);
});
