import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createEventQueue } from '../../../../server/src/features/live/createEventQueue.js';
import { waitUntil } from '../../support/waitUntil.js';

const createRecordingQueue = () => {
  const calls = [];
  const queue = createEventQueue({
    handleEvent: (event) => calls.push(event),
    logger: { error: () => calls.push('error') },
  });
  return { queue, calls };
};

test('events wait in order for a task that is in progress', async () => {
  const { queue, calls } = createRecordingQueue();
  queue.holdDuring(setImmediate().then(() => calls.push('task')));
  queue.pushEvent('1');
  queue.pushEvent('2');
  await waitUntil(() => calls.length === 3);
  assert.deepEqual(calls, ['task', 1, 2]);
});

test('a failed task or event does not block later events', async () => {
  const { queue, calls } = createRecordingQueue();
  await assert.rejects(queue.holdDuring(Promise.reject(new Error('task failed'))));
  queue.pushEvent('{');
  queue.pushEvent('2');
  await waitUntil(() => calls.length === 2);
  assert.deepEqual(calls, ['error', 2]);
});
