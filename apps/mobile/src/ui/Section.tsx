import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { RADIUS, SPACING } from './theme';
import { useTheme } from './ThemeContext';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A group of rows on one surface, with a separator between the children. */
export function Section({ title, footnote, children }: SectionProps): ReactElement {
  const rowStyle = { backgroundColor: useTheme().colors.surface };
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="callout" color="secondaryText" style={styles.note}>
          {title}
        </Text>
      )}
      <View style={styles.rows}>
        {Children.map(children, (child) => child && <View style={rowStyle}>{child}</View>)}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.note}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  rows: { gap: 1, borderRadius: RADIUS.surface, overflow: 'hidden' },
  note: { paddingHorizontal: SPACING.xs },
});
