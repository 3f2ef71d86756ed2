import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../ServicesContext';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { Touchable } from '../../ui/Touchable';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 60;

export const ToastHost = observer(function ToastHost(): ReactElement | null {
  const { toasts } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast } = toasts;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => toasts.dismissToast(), durationMs);
    return (): void => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  return (
    <Touchable
      label={toast.message}
      accessibilityHint="Dismisses this message"
      onPress={() => toasts.dismissToast()}
      style={[
        styles.toast,
        {
          top: insets.top + SPACING.sm,
          backgroundColor: colors.surface,
          borderColor: colors.accent,
        },
      ]}
    >
      <Text variant="callout" isCentered>
        {toast.message}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.surface,
    borderWidth: 1,
  },
});
