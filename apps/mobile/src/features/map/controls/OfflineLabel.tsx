import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { ControlGroup } from './ControlGroup';

interface OfflineLabelProps {
  action: { label: string; onPress: () => void } | null;
}

export function OfflineLabel({ action }: OfflineLabelProps): ReactElement {
  const content = (
    <>
      <Icon name="cloud-offline-outline" size={16} color="secondaryText" />
      <View style={styles.texts}>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
          Map offline
        </Text>
        {action && (
          <Text variant="caption" color="accent" maxFontSizeMultiplier={1.5} style={styles.action}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <ControlGroup>
      {action ? (
        <Touchable
          label={`Map offline. ${action.label}`}
          onPress={action.onPress}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  texts: { flexShrink: 1 },
  action: { fontWeight: '600' },
});
