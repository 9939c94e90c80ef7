import { delay } from 'es-toolkit';

import { createTaskRunner } from './taskRunner';

async function startPendingTask(runInSeries, key) {
  let finishTask;
  runInSeries(key, () => new Promise((resolve) => (finishTask = resolve)));
  await delay(0);
  return finishTask;
}

it('does not start a task while another of its key runs', async () => {
  const runInSeries = createTaskRunner();
  await startPendingTask(runInSeries, 'sync');
  const task = jest.fn();

  runInSeries('sync', task);
  await delay(0);

  expect(task).not.toHaveBeenCalled();
});

it('serves the calls made during a run with one following run', async () => {
  const runInSeries = createTaskRunner();
  const finishTask = await startPendingTask(runInSeries, 'sync');
  const task = jest.fn();
  const runs = [runInSeries('sync', task), runInSeries('sync', task)];

  finishTask();
  await Promise.all(runs);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs tasks of different keys concurrently', async () => {
  const runInSeries = createTaskRunner();
  await startPendingTask(runInSeries, 'sync');
  const task = jest.fn();

  await runInSeries('save', task);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs a task after the previous one rejected', async () => {
  const runInSeries = createTaskRunner();
  await runInSeries('sync', () => Promise.reject(new Error('task failed'))).catch(() => {});

  await expect(runInSeries('sync', async () => {})).resolves.toBeUndefined();
});
