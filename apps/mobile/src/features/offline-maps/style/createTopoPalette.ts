import { maximizeBrightness, mixColors } from '../../../ui/mixColors';
import { applyOpacity, type Theme } from '../../../ui/theme';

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
  | 'forestRoad'
  | 'trail'
  | 'text'
  | 'secondaryText'
  | 'waterText'
  | 'hutText',
  string
>;

/** Every map color is a blend of theme tokens, so the Night map is as red-only as its theme. */
export function createTopoPalette({ colors, isDark }: Theme): TopoPalette {
  // The tokens of the Sun theme are dark for legible text, and would give gray tints.
  const orange = maximizeBrightness(colors.accent);
  const blue = maximizeBrightness(colors.info);
  const green = mixColors(maximizeBrightness(colors.positive), orange, isDark ? 0.1 : 0.35);
  const brown = mixColors(colors.accent, colors.secondaryText, isDark ? 0.65 : 0.1);
  const land = mixColors(colors.background, isDark ? colors.text : orange, isDark ? 0.12 : 0.02);
  const tintLand = (color: string, ratio: number): string => mixColors(land, color, ratio);
  const forestRatio = isDark ? 0.14 : 0.36;
  return {
    land,
    settlement: tintLand(colors.text, 0.04),
    grass: tintLand(green, 0.3 * forestRatio),
    scrub: tintLand(green, 0.65 * forestRatio),
    forest: tintLand(green, forestRatio),
    rock: tintLand(colors.text, 0.12),
    scree: tintLand(brown, 0.12),
    ice: tintLand(blue, 0.16),
    water: tintLand(blue, 0.35),
    waterLine: tintLand(blue, 0.6),
    shadow: isDark
      ? applyOpacity(colors.background, 0.72)
      : applyOpacity(mixColors(colors.secondaryText, colors.info, 0.2), 0.48),
    highlight: isDark ? applyOpacity(colors.text, 0.22) : applyOpacity(colors.background, 0.5),
    contour: tintLand(brown, 0.8),
    contourText: brown,
    cliff: tintLand(colors.text, 0.65),
    building: tintLand(colors.text, 0.18),
    road: tintLand(colors.text, 0.3),
    forestRoad: tintLand(colors.text, 0.6),
    trail: isDark
      ? tintLand(colors.danger, 0.85)
      : mixColors(colors.danger, maximizeBrightness(colors.danger), 0.5),
    text: colors.text,
    secondaryText: colors.secondaryText,
    waterText: colors.info,
    hutText: colors.positive,
  };
}
