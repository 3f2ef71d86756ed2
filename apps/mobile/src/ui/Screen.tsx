import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';
import { FIXED_BAR_MAX_FONT_SCALE, SPACING } from './theme';
import { useTheme } from './ThemeContext';
import { useLayoutSize } from './useLayoutSize';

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
  const viewport = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  // A separator above the footer shows that the content continues behind it.
  const isOverflowing = viewport.size !== null && contentHeight > viewport.size.height + SPACING.lg;
  const separatorStyle = { borderColor: isOverflowing ? colors.border : colors.background };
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
            maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
            style={isTab ? styles.tabTitle : styles.stackTitle}
          >
            {title}
          </Text>
          <View style={styles.actions}>{headerActions}</View>
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onLayout={viewport.onLayout}
            onContentSizeChange={(_, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={[styles.footer, separatorStyle]}>{footer}</View>}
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
  stackTitle: { flex: 1, minWidth: 0, marginRight: SPACING.md },
  tabTitle: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
