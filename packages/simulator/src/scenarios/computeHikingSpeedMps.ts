/** Tobler's hiking function. `grade` is the rise divided by the horizontal distance. */
export function computeHikingSpeedMps(grade: number): number {
  // Elevation noise in real tracks produces near-vertical grades, where the speed would reach 0.
  const boundedGrade = Math.max(-0.7, Math.min(0.6, grade));
  return (6 / 3.6) * Math.exp(-3.5 * Math.abs(boundedGrade + 0.05));
}
