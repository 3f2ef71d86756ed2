import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { StandaloneScreen } from '../../ui/StandaloneScreen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { useRunAction } from '../../ui/useRunAction';

const LOGO = require('../../../assets/splash-icon.png') as ImageSourcePropType;

const EXPLANATIONS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'navigate',
    title: 'Location',
    text: 'Choose “Always” or “All the time” to record with the screen locked. The location indicator can stay on until you pause.',
  },
  {
    icon: 'walk',
    title: 'Motion and fitness',
    text: 'Recording starts when you move and rests when you stop, which saves battery.',
  },
  {
    icon: 'trending-up',
    title: 'Barometer',
    text: 'Air pressure gives your altitude, your ascent and your floor indoors.',
  },
  {
    icon: 'notifications',
    title: 'Notifications',
    text: 'Get an alert if recording stops or you leave your route.',
  },
];

export function FirstLaunchScreen(): ReactElement {
  const { access } = useServices();
  const { colors } = useTheme();
  const runAction = useRunAction();
  const [isRequesting, setIsRequesting] = useState(false);

  function closeScreen(): void {
    runAction(() => access.completeFirstLaunch(), 'Could not save your choice.');
  }

  async function requestPermissions(): Promise<void> {
    setIsRequesting(true);
    try {
      await access.requestPermissions();
    } finally {
      setIsRequesting(false);
      closeScreen();
    }
  }

  const footer = (
    <>
      <Button
        label="Grant"
        variant="primary"
        isDisabled={isRequesting}
        onPress={() => runAction(requestPermissions, 'Could not ask for access.')}
      />
      <Button label="Not now" onPress={closeScreen} />
    </>
  );
  return (
    <StandaloneScreen footer={footer}>
      <View style={styles.introduction}>
        <Image aria-hidden source={LOGO} tintColor={colors.accent} style={styles.logo} />
        <Text role="heading" variant="title" isCentered>
          Just start walking
        </Text>
        <Text color="secondaryText" isCentered>
          Your hikes record themselves and are stored on this phone only. No account, no ads.
        </Text>
      </View>
      {EXPLANATIONS.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.explanation}>
          <Icon name={icon} size={26} color="accent" />
          <View style={styles.explanationTexts}>
            <Text variant="headline">{title}</Text>
            <Text variant="callout" color="secondaryText">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </StandaloneScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  logo: { width: 96, height: 96 },
  explanation: { flexDirection: 'row', gap: SPACING.lg },
  explanationTexts: { flex: 1, gap: SPACING.xs },
});
