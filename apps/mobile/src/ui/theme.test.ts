import { THEMES, type ColorName } from './theme';

const TEXT_COLORS = ['text', 'secondaryText', 'accent', 'positive', 'info', 'danger'] as const;

const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.map((color): [ColorName, ColorName] => [color, 'background']),
  ...TEXT_COLORS.map((color): [ColorName, ColorName] => [color, 'surface']),
  ['onAccent', 'accent'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrast(colors: string[]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['dark', 7],
  ['light', 7],
  ['night', 4.5],
] as const)('gives all text in the %s theme a contrast of at least %d:1', (name, minContrast) => {
  const { colors } = THEMES[name];

  const failingPairs = COLOR_PAIRS.filter(
    (pair) => computeContrast(pair.map((color) => colors[color])) < minContrast,
  );

  expect(failingPairs).toEqual([]);
});

it('uses only the red channel in the night theme', () => {
  expect(Object.values(THEMES.night.colors).filter((color) => !color.endsWith('0000'))).toEqual([]);
});
