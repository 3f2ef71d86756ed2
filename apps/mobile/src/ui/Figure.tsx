import type { ReactElement } from 'react';

import { Text } from './Text';
import { TEXT_STYLES, type ColorName } from './theme';

const UNIT_FONT_SIZES = {
  hero: TEXT_STYLES.figure.fontSize,
  compactHero: TEXT_STYLES.figure.fontSize,
  figure: TEXT_STYLES.callout.fontSize,
  headline: TEXT_STYLES.caption.fontSize,
};

interface FigureProps {
  /** A formatted value, such as `1,250 m` or `2 h 05 min`. */
  value: string;
  variant?: keyof typeof UNIT_FONT_SIZES;
  color?: ColorName;
}

/** A large number with small units. */
export function Figure({ value, variant = 'figure', color }: FigureProps): ReactElement {
  const unitStyle = { fontSize: UNIT_FONT_SIZES[variant], letterSpacing: 0 };
  // Splitting on a capture group puts the units at the odd indexes.
  const parts = value.split(/( (?:MB|[a-z/]+) ?)/);
  return (
    <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={variant} color="secondaryText" style={unitStyle}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
