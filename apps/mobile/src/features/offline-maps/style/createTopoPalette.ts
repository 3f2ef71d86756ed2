import type { Theme } from '../../../ui/theme';

export type TopoPalette = Record<
  | 'land'
  | 'settlement'
  | 'grass'
  | 'scrub'
  | 'forest'
  | 'rock'
  | 'scree'
  | 'ice'
  | 'water'
  | 'waterLine'
  | 'shadow'
  | 'highlight'
  | 'contour'
  | 'contourText'
  | 'cliff'
  | 'building'
  | 'road'
  | 'track'
  | 'trail'
  | 'text'
  | 'secondaryText'
  | 'waterText'
  | 'hutText',
  string
>;

/** Every map color is a blend of theme tokens, so the Night map is as red-only as its theme. */
export function createTopoPalette({ colors, isDark }: Theme): TopoPalette {
  const land = mixColors(
    colors.background,
    isDark ? colors.text : colors.accent,
    isDark ? 0.09 : 0.03,
  );
  const tintLand = (color: string, ratio: number): string => mixColors(land, color, ratio);
  const contourHue = mixColors(colors.accent, colors.secondaryText, isDark ? 0.65 : 0.15);
  return {
    land,
    settlement: tintLand(colors.text, 0.05),
    grass: tintLand(colors.positive, 0.06),
    scrub: tintLand(colors.positive, isDark ? 0.1 : 0.14),
    forest: tintLand(colors.positive, isDark ? 0.14 : 0.22),
    rock: tintLand(colors.text, 0.13),
    scree: tintLand(contourHue, 0.13),
    ice: tintLand(colors.info, 0.16),
    water: tintLand(colors.info, 0.35),
    waterLine: tintLand(colors.info, 0.55),
    shadow: isDark ? colors.background : colors.secondaryText,
    highlight: isDark ? colors.secondaryText : colors.background,
    contour: tintLand(contourHue, 0.75),
    contourText: contourHue,
    cliff: tintLand(colors.text, 0.55),
    building: tintLand(colors.text, 0.2),
    road: tintLand(colors.text, 0.27),
    track: tintLand(colors.text, 0.6),
    trail: colors.danger,
    text: colors.text,
    secondaryText: colors.secondaryText,
    waterText: colors.info,
    hutText: colors.positive,
  };
}

/** Colors are #RRGGBB. A `ratio` of 0 gives `from`, and 1 gives `to`. */
function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    const value = Math.round(readChannel(from) * (1 - ratio) + readChannel(to) * ratio);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
