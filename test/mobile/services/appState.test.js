import { AppState } from 'react-native';
import { appState } from '../../../mobile/src/services/appState';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the %s state is reported as isActive %s', (state, expectedIsActive) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});

test.each([
  ['active', true],
  ['background', false],
])('isActive in the %s state returns %s', (state, expectedIsActive) => {
  AppState.currentState = state;

  expect(appState.isActive()).toBe(expectedIsActive);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
