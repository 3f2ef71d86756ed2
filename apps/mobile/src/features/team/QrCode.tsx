import { Canvas, Fill, Path } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../ui/theme';
import { useTheme } from '../../ui/ThemeContext';
import { buildQrCodePath } from './buildQrCodePath';

interface QrCodeProps {
  text: string;
  /** The accessible name. */
  label: string;
}

export function QrCode({ text, label }: QrCodeProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { svgPath, size } = useMemo(() => buildQrCodePath(text), [text]);
  // Scanners expect dark modules on a light background in every theme.
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Canvas style={{ width: size, height: size }}>
        <Fill color={isDark ? colors.text : colors.background} />
        <Path path={svgPath} color={isDark ? colors.background : colors.text} antiAlias={false} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADIUS.surface, overflow: 'hidden' },
});
