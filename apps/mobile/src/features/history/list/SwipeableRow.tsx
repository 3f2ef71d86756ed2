import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconName } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING, type ColorName } from '../../../ui/theme';
import { useTheme } from '../../../ui/ThemeContext';
import { Touchable } from '../../../ui/Touchable';

export interface RowAction {
  label: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
}

interface SwipeableRowProps {
  /** The list reuses a row for other items. The row closes when this changes. */
  itemId: string;
  actions: readonly RowAction[];
  children: ReactNode;
}

/** Reveals `actions` on a swipe to the left. */
export function SwipeableRow({ itemId, actions, children }: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const isEnabled = actions.length > 0;
  useEffect(() => swipeable.current?.reset(), [itemId, isEnabled]);

  function runRowAction(action: RowAction): void {
    swipeable.current?.close();
    action.onPress();
  }

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={openItemId !== itemId} style={styles.actions}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            label={action.label}
            onPress={() => runRowAction(action)}
            style={[styles.action, { backgroundColor: colors[action.color] }]}
          >
            <Icon name={action.icon} color="onAccent" />
            <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.5}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={40}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => setOpenItemId(itemId)}
      onSwipeableWillClose={() => setOpenItemId(null)}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 1, paddingVertical: 1 },
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
