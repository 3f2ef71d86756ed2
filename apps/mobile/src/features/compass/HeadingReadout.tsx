import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Heading } from '../../platform/heading/HeadingSource';
import { getCardinalLabel, roundBearingDeg } from '../../ui/formatBearing';
import { Text } from '../../ui/Text';
import { NO_VALUE } from '../../ui/UnitFormatter';
import { describeHeading } from './describeHeading';
import { useThrottledHeading } from './useThrottledHeading';

/** Digits that change faster cannot be read. */
const UPDATE_INTERVAL_MS = 125;
const MIN_FONT_SIZE = 56;

const REFERENCE_LABELS: Record<Heading['reference'], string> = {
  true: 'True',
  magnetic: 'Magnetic',
};

interface HeadingReadoutProps {
  dialDiameterPt: number;
  targetBearingDeg: number | null;
}

/** The figure at the center of the dial. */
export const HeadingReadout = observer(function HeadingReadout({
  dialDiameterPt,
  targetBearingDeg,
}: HeadingReadoutProps): ReactElement {
  const heading = useThrottledHeading<Heading | null>(UPDATE_INTERVAL_MS, null, (sample) => sample);
  const fontSize = Math.max(MIN_FONT_SIZE, dialDiameterPt * 0.21);
  const lineStyle = { height: fontSize * 0.42, lineHeight: fontSize * 0.42 };
  return (
    <View
      accessible
      role="img"
      aria-label={describeHeading(heading, targetBearingDeg)}
      style={styles.readout}
    >
      <Text
        variant="caption"
        color={heading?.reference === 'magnetic' ? 'accent' : 'secondaryText'}
        allowFontScaling={false}
        style={lineStyle}
      >
        {heading && REFERENCE_LABELS[heading.reference]}
      </Text>
      <Text
        variant="hero"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.1 }}
      >
        {heading ? `${roundBearingDeg(heading.headingDeg)}°` : NO_VALUE}
      </Text>
      <Text
        allowFontScaling={false}
        color="secondaryText"
        style={[lineStyle, { fontSize: fontSize * 0.36 }]}
      >
        {heading && getCardinalLabel(heading.headingDeg)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  readout: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
