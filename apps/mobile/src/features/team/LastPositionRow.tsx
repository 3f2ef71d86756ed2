import type { SharedPosition } from '@hiking/team-protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { formatCoordinates } from '../../ui/formatCoordinates';
import { formatClockTime } from '../../ui/formatTime';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useCopyText } from '../../ui/useCopyText';

interface LastPositionRowProps {
  label: string;
  position: SharedPosition;
  ageMs: number;
}

/** The coordinates of a member who is out of contact, to keep or to pass on before the removal. */
export function LastPositionRow({ label, position, ageMs }: LastPositionRowProps): ReactElement {
  const { settings, time } = useServices();
  const copyText = useCopyText();
  const coordinates = formatCoordinates(position);

  function copyPosition(): void {
    const { formatter } = settings;
    const fixTime = formatClockTime(time.nowMs - ageMs, time.utcOffsetMin, formatter.locale);
    const altitude =
      position.altM === null ? '' : `, altitude ${formatter.formatAltitude(position.altM)}`;
    copyText(`Last position of ${label} at ${fixTime}: ${coordinates}${altitude}`);
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant="caption" color="accent">
          Out of contact · removed after 10 min
        </Text>
        <Text variant="callout">{coordinates}</Text>
      </View>
      <IconButton
        icon="copy-outline"
        color="accent"
        label={`Copy last position of ${label}`}
        onPress={copyPosition}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
