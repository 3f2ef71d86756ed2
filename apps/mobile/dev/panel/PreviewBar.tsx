import { DateTime } from 'luxon';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '../../src/ui/Icon';
import { Text } from '../../src/ui/Text';
import { SPACING } from '../../src/ui/theme';
import type { PreviewStore } from './PreviewStore';

interface PreviewBarProps {
  preview: PreviewStore;
  isPanelOpen: boolean;
  onPress: () => void;
}

/** Labels the preview, shows the simulated time and toggles the panel. As high as a status bar. */
export const PreviewBar = observer(function PreviewBar({
  preview,
  isPanelOpen,
  onPress,
}: PreviewBarProps): ReactElement {
  const { minuteStartMs, timeZone } = preview.phone.services.time;
  const localTime = DateTime.fromMillis(minuteStartMs, { zone: timeZone }).toFormat('HH:mm');
  return (
    <Pressable
      role="button"
      aria-label="Preview controls"
      aria-expanded={isPanelOpen}
      hitSlop={SPACING.md}
      onPress={onPress}
      style={styles.bar}
    >
      <Text variant="caption" color="secondaryText">
        Preview · simulated sensors · {localTime}
      </Text>
      <Icon name={isPanelOpen ? 'chevron-up' : 'chevron-down'} size={14} color="secondaryText" />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
