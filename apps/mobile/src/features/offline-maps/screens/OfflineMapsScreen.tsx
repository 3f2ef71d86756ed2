import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../ServicesContext';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { DownloadStatus } from './DownloadStatus';
import { ReadyRegionRow } from './ReadyRegionRow';

const INSTRUCTIONS =
  'Move the map to where you will hike, tap the layers button and choose “Download this area”.';

export const OfflineMapsScreen = observer(function OfflineMapsScreen(): ReactElement {
  const { regions } = useServices().offlineMaps;
  return (
    <Screen
      title="Offline maps"
      footer={
        <Button
          label="Choose an area"
          variant="primary"
          icon="map"
          onPress={() => router.dismissTo('/map')}
        />
      }
    >
      {regions.length === 0 ? (
        <EmptyState
          icon="cloud-download-outline"
          title="No offline maps yet"
          message={`A downloaded map works without signal. ${INSTRUCTIONS}`}
        />
      ) : (
        <Section footnote={INSTRUCTIONS}>
          {regions.map((region) =>
            region.status === 'ready' ? (
              <ReadyRegionRow key={region.id} region={region} />
            ) : (
              <View key={region.id} style={styles.download}>
                <Text variant="headline">{region.name}</Text>
                <DownloadStatus region={region} />
              </View>
            ),
          )}
        </Section>
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  download: { gap: SPACING.xs, padding: SPACING.lg },
});
