import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from './ListRow';
import { Section } from './Section';
import { SPACING } from './theme';

/** An item of a virtualized list: a `ListRow` with its own surface and screen margins. */
export function ListCard(rowProps: ComponentProps<typeof ListRow>): ReactElement {
  return (
    <View style={styles.card}>
      <Section>
        <ListRow {...rowProps} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
