import { groupSegments } from '@hiking/tracker';
import { router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { formatDate } from '../../../ui/formatTime';
import { RenameButton } from '../../../ui/RenameButton';
import { Screen } from '../../../ui/Screen';
import { StatGrid } from '../../../ui/StatGrid';
import { Text } from '../../../ui/Text';
import { useExportFootprints } from '../../export/useExportFootprints';
import { formatTimeRange } from '../formatTimeRange';
import { FootprintActions } from './FootprintActions';
import { listDetailStats } from './listDetailStats';
import { MissingFootprintScreen } from './MissingFootprintScreen';
import { TrackOverview } from './TrackOverview';
import { useFootprintTrack } from './useFootprintTrack';
import { WalkList } from './WalkList';

export const FootprintScreen = observer(function FootprintScreen(): ReactElement {
  const { footprints, settings } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const exportFootprints = useExportFootprints();
  const track = useFootprintTrack(id);
  if (!track) return <MissingFootprintScreen />;

  const { formatter } = settings;
  const { footprint, points } = track;
  const walks = groupSegments(footprint, points);
  const date = formatDate(footprint.date, formatter.locale);
  const times = formatTimeRange(footprint, footprint.utcOffsetMin, formatter.locale);
  return (
    <Screen
      title={footprint.name ?? date}
      headerActions={
        <RenameButton
          isOptional
          title="Rename footprint"
          initialName={footprint.name ?? ''}
          onSave={(name) => footprints.renameFootprint(id, name)}
        />
      }
      footer={
        <ButtonRow>
          <Button label="Export a part" onPress={() => router.push(`/export/${id}`)} />
          <Button
            label="Export GPX"
            variant="primary"
            onPress={() => exportFootprints([footprint])}
          />
        </ButtonRow>
      }
    >
      <Text variant="callout" color="secondaryText">
        {footprint.name === null ? times : `${date} · ${times}`}
      </Text>
      <TrackOverview footprint={footprint} points={points} />
      <StatGrid stats={listDetailStats(footprint, formatter)} />
      {walks.length > 1 && <WalkList footprint={footprint} walks={walks} />}
      <FootprintActions footprint={footprint} />
    </Screen>
  );
});
