import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { deviceBackgroundRefresh } from './backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));

it('registers the defined task for every 6 hours', () => {
  deviceBackgroundRefresh.registerTask(jest.fn());

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 360 });
});

it('reports success only after the task has finished', async () => {
  const onFinish = jest.fn();
  deviceBackgroundRefresh.registerTask(() => new Promise(setImmediate).then(onFinish));
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
  expect(onFinish).toHaveBeenCalled();
});
