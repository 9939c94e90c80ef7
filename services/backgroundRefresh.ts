import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

export interface BackgroundRefresh {
  /** Call while the bundle loads: the system can start the app for `task` alone, with no views. */
  registerTask(task: () => Promise<void>): void;
}

const TASK_NAME = 'refresh-releases';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export const deviceBackgroundRefresh: BackgroundRefresh = {
  registerTask(task) {
    TaskManager.defineTask(TASK_NAME, async () => {
      await task();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
    BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    }).catch((error: unknown) =>
      console.warn(`Cannot register the background task "${TASK_NAME}"`, error),
    );
  },
};
