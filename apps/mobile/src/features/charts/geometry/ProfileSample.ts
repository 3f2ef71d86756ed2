/** One point of an elevation profile. */
export interface ProfileSample {
  /** Time or distance. It never decreases from one sample to the next. */
  x: number;
  altM: number;
  /** The line breaks where this value changes. */
  segmentIndex?: number;
  /** Whether the line reaches this sample by a step instead of a curve. */
  isStep?: boolean;
}
