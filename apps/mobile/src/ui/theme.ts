import type { TextStyle } from 'react-native';

import type { ThemeName } from '../storage/Settings';

export interface ThemeColors {
  background: string;
  surface: string;
  /** Separators, outlines and grid lines. */
  border: string;
  text: string;
  secondaryText: string;
  accent: string;
  /** Text on a fill of `accent`, `positive`, `info` or `danger`. */
  onAccent: string;
  /** Recording, connected, team members. */
  positive: string;
  /** The followed route and the current position. */
  info: string;
  danger: string;
}

export type ColorName = keyof ThemeColors;

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: {
    name: 'dark',
    isDark: true,
    colors: {
      background: '#000000',
      surface: '#161616',
      border: '#333333',
      text: '#FFFFFF',
      secondaryText: '#ABABAB',
      accent: '#FFB340',
      onAccent: '#000000',
      positive: '#5EDB86',
      info: '#6CC3FF',
      danger: '#FF8A80',
    },
  },
  light: {
    name: 'light',
    isDark: false,
    colors: {
      background: '#FFFFFF',
      surface: '#F1F1EF',
      border: '#C9C9C6',
      text: '#000000',
      secondaryText: '#484848',
      accent: '#803600',
      onAccent: '#FFFFFF',
      positive: '#0A5A28',
      info: '#00499C',
      danger: '#9C0F0F',
    },
  },
  night: {
    name: 'night',
    isDark: true,
    colors: {
      background: '#000000',
      surface: '#180000',
      border: '#520000',
      text: '#FF0000',
      secondaryText: '#F40000',
      accent: '#FF0000',
      onAccent: '#000000',
      positive: '#FF0000',
      info: '#F40000',
      danger: '#FF0000',
    },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { surface: 14, pill: 999 } as const;

export const MIN_TARGET_SIZE = 48;

/** Text in headers and footers, which do not scroll, scales less so that the content keeps its room. */
export const FIXED_BAR_MAX_FONT_SCALE = 1.4;

export const TEXT_STYLES = {
  hero: { fontSize: 76, fontWeight: '300', letterSpacing: -2 },
  compactHero: { fontSize: 56, fontWeight: '300', letterSpacing: -1.5 },
  title: { fontSize: 28, fontWeight: '700' },
  figure: { fontSize: 26, fontWeight: '500' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  callout: { fontSize: 15 },
  caption: { fontSize: 13 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** `color` is #RRGGBB, and `opacity` is in [0, 1]. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
