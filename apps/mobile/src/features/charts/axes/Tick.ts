export interface Tick {
  /** In the profile's unit: meters or Unix time in ms. */
  value: number;
  label: string;
}
