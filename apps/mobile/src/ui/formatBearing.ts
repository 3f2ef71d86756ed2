const CARDINAL_LABELS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const DIRECTION_NAMES: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

/** Rounds `bearingDeg`, which is in [0, 360), to a whole degree in [0, 359]. */
export function roundBearingDeg(bearingDeg: number): number {
  return Math.round(bearingDeg) % 360;
}

export function getCardinalLabel(bearingDeg: number): string {
  return CARDINAL_LABELS[Math.round(roundBearingDeg(bearingDeg) / 45)] ?? 'N';
}

/** `48° NE`. */
export function formatBearing(bearingDeg: number): string {
  return `${roundBearingDeg(bearingDeg)}° ${getCardinalLabel(bearingDeg)}`;
}

/** For screen readers: `48 degrees northeast`. */
export function formatSpokenBearing(bearingDeg: number): string {
  const names = [...getCardinalLabel(bearingDeg)].map((letter) => DIRECTION_NAMES[letter]);
  return `${roundBearingDeg(bearingDeg)} degrees ${names.join('')}`;
}
