/** Maps a longitude, or a difference of two longitudes, into [-180, 180]. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon;
}
