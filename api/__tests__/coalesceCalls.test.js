import assert from 'node:assert/strict';
import { test } from 'node:test';

import { coalesceCalls } from '../coalesceCalls.js';

test('calls made during a run share one later run', async () => {
  let runCount = 0;
  let laterCalls;
  const requestRun = coalesceCalls(async () => {
    laterCalls ??= [requestRun(), requestRun()];
    runCount += 1;
    return runCount;
  });

  const firstResult = await requestRun();

  assert.deepEqual([firstResult, ...(await Promise.all(laterCalls))], [1, 2, 2]);
});

test('a rejected run does not affect the next', async (testCase) => {
  const task = testCase.mock.fn(async () => 'succeeded');
  task.mock.mockImplementationOnce(() => Promise.reject(new Error('failed')));
  const requestRun = coalesceCalls(task);

  await assert.rejects(requestRun(), { message: 'failed' });

  assert.equal(await requestRun(), 'succeeded');
});
