import type { BackgroundScheduler } from '@/runtime/Services';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  isEnabled = false;
  private task?: () => Promise<void>;

  defineTask(task: () => Promise<void>): void {
    this.task = task;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  /** Runs the task as the OS would: only while it is registered. */
  async runTask(): Promise<void> {
    if (this.isEnabled) await this.task?.();
  }
}
