import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../ServicesContext';
import { Button } from '../../../ui/Button';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';

interface ProgressScreenProps {
  title: string;
  message: string;
  percent: number;
  onCancel: () => void;
}

export function ProgressScreen({
  title,
  message,
  percent,
  onCancel,
}: ProgressScreenProps): ReactElement {
  const { formatter } = useServices().settings;
  return (
    <Screen title={title} footer={<Button label="Cancel" onPress={onCancel} />}>
      <View style={styles.content}>
        <Text variant="hero" isCentered>
          {formatter.formatNumber(percent)}%
        </Text>
        <ProgressBar label={title} fraction={percent / 100} />
        <Text variant="callout" color="secondaryText" isCentered>
          {message}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
