export interface Heading {
  /** The direction of the top of the phone, in [0, 360) clockwise from north. */
  readonly headingDeg: number;
  readonly reference: 'true' | 'magnetic';
  /** The upper bound of the error, or null when it is unknown. */
  readonly accuracyDeg: number | null;
}

/** Receives null when the phone cannot measure a heading. */
export type HeadingListener = (heading: Heading | null) => void;

export interface HeadingSource {
  /** The sensors run while there is a listener. Returns the function that removes `listener`. */
  addListener(listener: HeadingListener): () => void;
}
