import type { BackgroundScheduler } from '@treadcast/mobile/src/services/background/types';

/** Runs the registered task only when `runTask` is called. */
export class FakeBackgroundScheduler implements BackgroundScheduler {
  private task: (() => Promise<void>) | null = null;

  registerTask(task: () => Promise<void>): void {
    this.task = task;
  }

  runTask(): Promise<void> {
    if (!this.task) {
      throw new Error('runTask was called before registerTask');
    }
    return this.task();
  }
}
