import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useCopyText } from '../../ui/useCopyText';

export function RoomCode({ roomCode }: { roomCode: string }): ReactElement {
  const copyText = useCopyText();
  // Without spaces, a screen reader pronounces the code as a word.
  const spokenCode = [...roomCode].join(' ');
  return (
    <View style={styles.row}>
      <View accessible aria-label={`Room code ${spokenCode}`} style={styles.texts}>
        <Text variant="callout" color="secondaryText">
          Room code
        </Text>
        <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
          {roomCode}
        </Text>
      </View>
      <IconButton
        isFilled
        icon="copy-outline"
        color="accent"
        label="Copy code"
        onPress={() => copyText(roomCode)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  texts: { flex: 1 },
  code: { fontSize: 40, fontWeight: '400', letterSpacing: 3 },
});
