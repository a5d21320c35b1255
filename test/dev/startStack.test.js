import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import { occupyPort } from './support/occupyPort.js';
import { startTestStack } from './support/startTestStack.js';

const fetchJson = async (stack, path) => (await fetch(`${stack.previewUrl}${path}`)).json();

const fetchSeasons = async (stack) =>
  (await fetchJson(stack, '/api/seasons')).map(({ season }) => season);

describe('a running stack', () => {
  let sampleStack;
  let recordStack;

  before(async () => {
    sampleStack = await startTestStack({ now: Date.parse('2027-01-02T12:00:00+09:00') });
    recordStack = await startTestStack({ fixtures: [buildFixture({ date: '2024-01-06' })] });
  });

  after(() => Promise.all([sampleStack?.stop(), recordStack?.stop()]));

  test('serves three sample seasons under the origin of the preview', async () => {
    assert.deepEqual(await fetchSeasons(sampleStack), ['2026-27', '2025-26', '2024-25']);
  });

  test('adds no sample season to given records', async () => {
    assert.deepEqual(await fetchSeasons(recordStack), ['2023-24']);
  });

  test('does not announce given records as sample data', async () => {
    assert.equal((await fetchJson(recordStack, '/config.json')).isSampleData, false);
  });

  test('gives each database its own browser storage', async () => {
    const sampleConfig = await fetchJson(sampleStack, '/config.json');
    const recordConfig = await fetchJson(recordStack, '/config.json');

    assert.notEqual(sampleConfig.storageName, recordConfig.storageName);
  });
});

for (const variableName of ['PORT', 'PREVIEW_PORT']) {
  test(`a ${variableName} in use is refused by name`, async (t) => {
    const port = await occupyPort(t);

    await assert.rejects(startTestStack({ fixtures: [buildFixture()] }, { [variableName]: port }), {
      message: `Cannot listen on port ${port} (EADDRINUSE): set ${variableName} to a free port`,
    });
  });
}
