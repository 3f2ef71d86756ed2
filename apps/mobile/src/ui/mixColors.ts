/** Blends two #RRGGBB colors. A `ratio` of 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const toChannels = parseColor(to);
  return formatColor(
    parseColor(from).map((channel, index) => channel * (1 - ratio) + toChannels[index]! * ratio),
  );
}

export function maximizeBrightness(color: string): string {
  const channels = parseColor(color);
  return formatColor(channels.map((channel) => (channel * 255) / Math.max(...channels)));
}

function parseColor(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function formatColor(channels: number[]): string {
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}
