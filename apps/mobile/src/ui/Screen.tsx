import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';
import { SPACING } from './theme';
import { useTheme } from './ThemeContext';

interface ScreenProps {
  title: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
  /** Primary actions, fixed below the content. */
  footer?: ReactNode;
  /** When false, the children fill the screen without margins. For lists and maps. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen: header, safe areas, scrolling and keyboard avoidance. */
export function Screen({
  title,
  isTab = false,
  headerActions,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset.
  const safeArea = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.fill, safeArea]}>
        <View style={[styles.header, isTab && styles.tabHeader]}>
          {!isTab && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
          <Text
            role="heading"
            variant={isTab ? 'title' : 'headline'}
            numberOfLines={2}
            style={isTab ? styles.tabTitle : styles.fill}
          >
            {title}
          </Text>
          <View style={styles.actions}>{headerActions}</View>
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.xs,
  },
  tabHeader: { paddingLeft: SPACING.lg, flexWrap: 'wrap', alignContent: 'center' },
  tabTitle: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
