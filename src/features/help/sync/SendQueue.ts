import { getBackoffDelayMs } from './backoff';

export interface Attempt {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  reportProgress: (fraction: number) => void;
}

export interface SendTask {
  /** The ID of the request or reply. */
  id: string;
  /** Tasks with the same key run in list order. Other tasks never wait for them. */
  orderingKey: string;
  /** Resolves once the task is no longer listed. After a rejection the queue retries it. */
  send: (attempt: Attempt) => Promise<void>;
}

interface RunningTask {
  id: string;
  progress: number;
  controller: AbortController;
}

/** Runs and retries the tasks that `listTasks` reads from storage. It stores nothing itself. */
export class SendQueue {
  private readonly listTasks: () => SendTask[];
  private readonly runningTasksByKey = new Map<string, RunningTask>();
  /** The ordering keys whose first task waits for the next retry. */
  private readonly failedKeys = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private isStarted = false;

  constructor(listTasks: () => SendTask[]) {
    this.listTasks = listTasks;
  }

  start(): void {
    this.isStarted = true;
    this.flush();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
    this.runningTasksByKey.forEach(({ controller }) => controller.abort());
  }

  /** Attempts every task now and resets the backoff. */
  flush(): void {
    this.retryCount = 0;
    this.retryTasks();
  }

  /** Interrupts the upload of a task that has been removed from storage. */
  abortTask(id: string): void {
    this.findRunningTask(id)?.controller.abort();
  }

  /** Returns a fraction from 0 to 1 while the task runs, and null while it waits. */
  getProgress(id: string): number | null {
    return this.findRunningTask(id)?.progress ?? null;
  }

  /** Calls `listener` when any progress changes, and returns a function that unsubscribes it. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private retryTasks(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.failedKeys.clear();
    this.startTasks();
  }

  private startTasks(): void {
    if (!this.isStarted) return;
    for (const task of this.listTasks()) {
      const key = task.orderingKey;
      if (!this.runningTasksByKey.has(key) && !this.failedKeys.has(key)) void this.runTask(task);
    }
  }

  private async runTask({ id, orderingKey, send }: SendTask): Promise<void> {
    const runningTask = { id, progress: 0, controller: new AbortController() };
    this.runningTasksByKey.set(orderingKey, runningTask);
    this.notifyListeners();
    try {
      await send({
        signal: runningTask.controller.signal,
        reportProgress: (fraction) => {
          runningTask.progress = fraction;
          this.notifyListeners();
        },
      });
    } catch {
      this.failedKeys.add(orderingKey);
      this.scheduleRetry();
    }
    this.runningTasksByKey.delete(orderingKey);
    this.notifyListeners();
    this.startTasks();
  }

  private scheduleRetry(): void {
    if (!this.isStarted || this.retryTimer !== undefined) return;
    this.retryTimer = setTimeout(() => this.retryTasks(), getBackoffDelayMs(this.retryCount));
    this.retryCount += 1;
  }

  private findRunningTask(id: string): RunningTask | undefined {
    return [...this.runningTasksByKey.values()].find((task) => task.id === id);
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
