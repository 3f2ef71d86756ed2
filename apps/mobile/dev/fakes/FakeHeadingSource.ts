import type {
  Heading,
  HeadingListener,
  HeadingSource,
} from '../../src/platform/heading/HeadingSource';

/** Delivers the headings that it is given. Like a phone, it is silent between changes. */
export class FakeHeadingSource implements HeadingSource {
  private readonly listeners = new Set<HeadingListener>();
  private lastHeading: Heading | null | undefined;

  get isStarted(): boolean {
    return this.listeners.size > 0;
  }

  /** Defaults to a true heading from a calibrated compass. */
  emitHeading(headingDeg: number, overrides: Partial<Heading> = {}): void {
    this.notifyListeners({ headingDeg, reference: 'true', accuracyDeg: 20, ...overrides });
  }

  emitUnavailable(): void {
    this.notifyListeners(null);
  }

  addListener(listener: HeadingListener): () => void {
    this.listeners.add(listener);
    if (this.lastHeading !== undefined) listener(this.lastHeading);
    return () => this.listeners.delete(listener);
  }

  private notifyListeners(heading: Heading | null): void {
    this.lastHeading = heading;
    for (const listener of this.listeners) listener(heading);
  }
}
