import type { BackgroundScheduler } from '@/runtime/Services';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  isEnabled = false;
  /** The number of `runProtected` tasks that have not settled. */
  protectedTaskCount = 0;
  private task?: () => Promise<void>;

  defineTask(task: () => Promise<void>): void {
    this.task = task;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  async runProtected<Result>(task: () => Promise<Result>): Promise<Result> {
    this.protectedTaskCount += 1;
    try {
      return await task();
    } finally {
      this.protectedTaskCount -= 1;
    }
  }

  /** Runs the task as the OS would: only while it is registered. */
  async runTask(): Promise<void> {
    if (this.isEnabled) await this.task?.();
  }
}
