import type { SegmentGroup } from '@hiking/tracker';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../ServicesContext';
import type { Footprint } from '../../../storage/Footprint';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { describeStats } from '../../../ui/describeStats';
import { IconButton } from '../../../ui/IconButton';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useRunAction } from '../../../ui/useRunAction';
import { formatTimeRange } from '../formatTimeRange';
import { listSummaryStats } from '../listSummaryStats';
import { StatLine } from '../StatLine';
import { deleteWalk } from './deleteWalk';

interface WalkListProps {
  footprint: Footprint;
  walks: readonly SegmentGroup[];
}

export const WalkList = observer(function WalkList({
  footprint,
  walks,
}: WalkListProps): ReactElement {
  const services = useServices();
  const { formatter } = services.settings;
  const runAction = useRunAction();
  const [walkToDelete, setWalkToDelete] = useState<SegmentGroup | null>(null);

  function formatWalkTimes(walk: SegmentGroup): string {
    return formatTimeRange(walk, footprint.utcOffsetMin, formatter.locale);
  }

  function confirmDeletion({ firstPointIndex }: SegmentGroup): void {
    runAction(() => deleteWalk(services, footprint, firstPointIndex), 'Could not delete the walk.');
  }

  function renderWalk(walk: SegmentGroup, walkIndex: number): ReactElement {
    const stats = listSummaryStats({ ...walk, ...walk.totals }, formatter);
    const times = formatWalkTimes(walk);
    const walkNumber = walkIndex + 1;
    return (
      <View key={walk.firstPointIndex} style={styles.row}>
        <View
          accessible
          aria-label={`Walk ${walkNumber}, ${times}, ${describeStats(stats)}`}
          style={styles.texts}
        >
          <Text>{times}</Text>
          <StatLine stats={stats} />
        </View>
        <IconButton
          icon="share-outline"
          color="accent"
          label={`Export walk ${walkNumber}`}
          onPress={() => router.push(`/export/${footprint.id}?walkIndex=${walkIndex}`)}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={`Delete walk ${walkNumber}`}
          onPress={() => setWalkToDelete(walk)}
        />
      </View>
    );
  }

  return (
    <>
      <Section title={`${walks.length} walks`}>{walks.map(renderWalk)}</Section>
      {walkToDelete && (
        <ConfirmDialog
          title="Delete this walk?"
          message={`The walk of ${formatWalkTimes(walkToDelete)} is removed, and the rest of the day stays. This cannot be undone.`}
          confirmLabel="Delete walk"
          onConfirm={() => confirmDeletion(walkToDelete)}
          onClose={() => setWalkToDelete(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
});
