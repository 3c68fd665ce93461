export interface BackgroundTaskScheduler {
  /**
   * Registers `task` to run periodically while the app is closed, also as Android's headless task.
   * The system is told that the task finished when it settles or when its time budget ends.
   */
  registerTask(task: () => Promise<void>): void;
}
