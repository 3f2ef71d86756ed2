import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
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

interface SwipeableRowProps extends ComponentProps<typeof Touchable> {
  /** The list reuses a row for other items. The row closes when this changes. */
  itemId: string;
  actions: readonly RowAction[];
}

/** A pressable row that offers `actions` on a swipe to the left, and to a screen reader. */
export function SwipeableRow({
  itemId,
  actions,
  onPress,
  ...touchableProps
}: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const isEnabled = actions.length > 0;
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemId, isEnabled]);
  useEffect(() => swipeable.current?.reset(), [itemId, isEnabled]);

  function runRowAction(action: RowAction): void {
    swipeable.current?.close();
    action.onPress();
  }

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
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
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.background }}
    >
      <Touchable
        {...touchableProps}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={isOpen ? undefined : onPress}
      />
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
