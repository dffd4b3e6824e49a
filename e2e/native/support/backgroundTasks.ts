// Stands in for expo-task-manager and expo-background-task.
import { BackgroundTaskResult } from "expo-background-task/build/BackgroundTask.types";

const defined = new Map<string, () => Promise<unknown>>();

export const registeredTasks = new Set<string>();

/** Does what the system does now and then while the app is closed. */
export const runBackgroundTasks = (): Promise<unknown[]> =>
  Promise.all([...registeredTasks].map((name) => defined.get(name)!()));

export const expoTaskManager = {
  defineTask: (name: string, task: () => Promise<unknown>) => void defined.set(name, task),
};

export const expoBackgroundTask = {
  BackgroundTaskResult,
  registerTaskAsync: async (name: string) => void registeredTasks.add(name),
  unregisterTaskAsync: async (name: string) => void registeredTasks.delete(name),
};
