import { clock } from '../../../mobile/src/services/clock';

test('a registered task runs three times a minute', () => {
  jest.useFakeTimers();
  const task = jest.fn();

  clock.registerTask(task);
  jest.advanceTimersByTime(60_000);
  jest.useRealTimers();

  expect(task).toHaveBeenCalledTimes(3);
});
