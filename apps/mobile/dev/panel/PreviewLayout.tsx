import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppRoot } from '../../src/AppRoot';
import { THEMES } from '../../src/ui/theme';
import { ThemeContext } from '../../src/ui/ThemeContext';
import { ControlPanel } from './ControlPanel';
import { PreviewBar } from './PreviewBar';
import type { PreviewStore } from './PreviewStore';

const PHONE_SIZE = { width: 390, height: 844 };

/** Rendering `ExpoRoot` again remounts every screen. */
const MemoizedAppRoot = memo(AppRoot);

/** The control panel is beside the app in a wide window, and above it on request at phone size. */
export const PreviewLayout = observer(function PreviewLayout({
  preview,
}: {
  preview: PreviewStore;
}): ReactElement {
  const isWide = useWindowDimensions().width >= 2 * PHONE_SIZE.width;
  const [isPanelOpen, setIsPanelOpen] = useState(isWide);
  const { services } = preview.phone;
  const theme = THEMES[services.settings.values.theme];
  const borderStyle = { borderColor: theme.colors.border };

  return (
    <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
      <ThemeContext value={theme}>
        <SafeAreaView edges={['top']}>
          <PreviewBar
            preview={preview}
            isPanelOpen={isPanelOpen}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
          />
        </SafeAreaView>
        <View style={[styles.fill, isWide && styles.wideContent]}>
          {isPanelOpen && (
            <View style={[borderStyle, isWide ? styles.widePanel : styles.narrowPanel]}>
              <ControlPanel preview={preview} />
            </View>
          )}
          <View style={[styles.fill, borderStyle, isWide && styles.wideApp]}>
            <MemoizedAppRoot key={preview.launchCount} services={services} />
          </View>
        </View>
      </ThemeContext>
    </SafeAreaProvider>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  narrowPanel: { height: '35%', borderBottomWidth: 1 },
  wideContent: { flexDirection: 'row-reverse', justifyContent: 'center' },
  widePanel: { width: PHONE_SIZE.width },
  wideApp: { maxWidth: PHONE_SIZE.width, maxHeight: PHONE_SIZE.height, borderWidth: 1 },
});
