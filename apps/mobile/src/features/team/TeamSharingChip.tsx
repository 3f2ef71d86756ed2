import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../ServicesContext';
import { StatusChip } from '../../ui/StatusChip';
import { Touchable } from '../../ui/Touchable';

/** Tells the user that the position is being shared, and opens the Team tab. */
export const TeamSharingChip = observer(function TeamSharingChip(): ReactElement | null {
  const { session } = useServices().team;
  if (!session) return null;

  const isConnected = session.status.state === 'connected';
  const label = isConnected
    ? `Sharing position · ${session.roster.formatHeadCount()}`
    : 'Sharing position · no connection';
  return (
    <Touchable label={label} onPress={() => router.navigate('/team')} style={styles.target}>
      <StatusChip icon="people" label={label} color={isConnected ? 'positive' : 'accent'} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', justifyContent: 'center', maxWidth: '100%' },
});
