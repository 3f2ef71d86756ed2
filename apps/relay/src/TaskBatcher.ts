/**
 * Runs tasks in order, in one batch per interval. Frames arrive a few milliseconds apart, so each
 * would otherwise be processed with cold CPU caches.
 */
export class TaskBatcher {
  private readonly tasks: (() => void)[] = [];

  /** With an `intervalMs` of 0, each task runs at once. */
  constructor(private readonly intervalMs: number) {}

  addTask(task: () => void): void {
    if (this.intervalMs === 0) return task();
    if (this.tasks.length === 0) setTimeout(() => this.runTasks(), this.intervalMs);
    this.tasks.push(task);
  }

  runTasks(): void {
    for (const task of this.tasks.splice(0)) task();
  }
}
