import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useCopyText } from '../../../ui/useCopyText';
import type { CoordinateFormat } from './listCoordinateFormats';

interface CoordinateRowProps {
  format: CoordinateFormat;
  isPrimary: boolean;
  isStale: boolean;
}

export function CoordinateRow({ format, isPrimary, isStale }: CoordinateRowProps): ReactElement {
  const copyText = useCopyText();
  return (
    <View style={styles.row}>
      <View accessible aria-label={`${format.name}: ${format.text}`} style={styles.texts}>
        <Text variant="caption" color="secondaryText">
          {format.name}
        </Text>
        <View style={!isPrimary && styles.inlineParts}>
          {format.parts.map((part, index) => (
            <Text
              key={index}
              variant={isPrimary ? 'hero' : 'figure'}
              color={isStale ? 'secondaryText' : 'text'}
              style={isPrimary ? styles.primaryPart : styles.part}
            >
              {part}
            </Text>
          ))}
        </View>
      </View>
      <IconButton
        icon="copy-outline"
        color="accent"
        label={`Copy ${format.name}`}
        onPress={() => copyText(format.text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  inlineParts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  primaryPart: { fontSize: 34, fontWeight: '500', letterSpacing: -0.5 },
  part: { fontSize: 19 },
});
