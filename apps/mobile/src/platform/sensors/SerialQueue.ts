/** Runs asynchronous operations one at a time, in order. A failure does not affect later ones. */
export class SerialQueue {
  private tail: Promise<void> = Promise.resolve();

  constructor(private readonly onError: (error: unknown) => void) {}

  enqueue(operation: () => Promise<void>): void {
    this.tail = this.tail.then(operation).catch(this.onError);
  }
}
