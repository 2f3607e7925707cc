import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { checkInboxInBackground } from '@/store/inboxNews';

/** Looks for messages while the app is closed, whenever the system grants it the time. */
export interface BackgroundCheck {
  start(): Promise<void>;
  stop(): Promise<void>;
}

const TASK = 'pindocket.inbox';
const SHORTEST_INTERVAL_MINUTES = 15;

// At module scope, since the system starts the task without mounting any component.
TaskManager.defineTask(TASK, () =>
  checkInboxInBackground().then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

export const systemBackgroundCheck: BackgroundCheck = {
  start: () =>
    BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }),
  stop: () => BackgroundTask.unregisterTaskAsync(TASK),
};
