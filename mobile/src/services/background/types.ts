export interface BackgroundScheduler {
  /** Runs `task` as often as the system allows while the app is closed. Call it once, at launch. */
  registerTask(task: () => Promise<void>): void;
}
