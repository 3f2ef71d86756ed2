import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { SPACING, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  /** Also the accessible name. */
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  color?: ColorName;
  onPress?: () => void;
  /** False for a row that acts instead of leading somewhere. */
  hasChevron?: boolean;
  /** Controls at the end of the row, in place of the chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  color,
  onPress,
  hasChevron = true,
  accessory,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'accent'} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={color} style={styles.lineItem}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="secondaryText" style={styles.lineItem}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {onPress && hasChevron && !accessory && (
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={title}
          aria-valuetext={[value, subtitle].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
  // The value wraps below the title when both do not fit.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  lineItem: { maxWidth: '100%' },
  accessory: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.md,
    paddingRight: SPACING.xs,
  },
});
