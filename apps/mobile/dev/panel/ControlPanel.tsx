import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../src/ui/Button';
import { Section } from '../../src/ui/Section';
import { SegmentedControl } from '../../src/ui/SegmentedControl';
import { Text } from '../../src/ui/Text';
import { SPACING } from '../../src/ui/theme';
import { PREVIEW_SCENARIOS, SCENARIO_NAMES } from '../simulation/previewScenarios';
import { PLAYBACK_SPEEDS } from './parseLaunchOptions';
import { PhoneControls } from './PhoneControls';
import type { PreviewStore, SourceName } from './PreviewStore';

const SCENARIO_OPTIONS = SCENARIO_NAMES.map((name) => ({
  value: name,
  label: PREVIEW_SCENARIOS[name].label,
}));

const RECORDING_OPTION = { value: 'recording', label: 'Recording' } as const;

const SPEED_OPTIONS = PLAYBACK_SPEEDS.map((speed) => ({ value: `${speed}`, label: `${speed}×` }));

export const ControlPanel = observer(function ControlPanel({
  preview,
}: {
  preview: PreviewStore;
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Section title="Scenario" footnote={preview.recording?.fileName}>
        <SegmentedControl<SourceName>
          label="Scenario"
          options={preview.recording ? [...SCENARIO_OPTIONS, RECORDING_OPTION] : SCENARIO_OPTIONS}
          value={preview.sourceName}
          onChange={(sourceName) => void preview.selectSource(sourceName)}
        />
      </Section>
      <Button label="Load recording" onPress={() => void preview.loadRecording()} />
      {preview.recordingError !== null && (
        <Text role="alert" variant="callout" color="danger">
          {preview.recordingError}
        </Text>
      )}
      <Section title="Playback speed">
        <SegmentedControl
          label="Playback speed"
          options={SPEED_OPTIONS}
          value={`${preview.speed}`}
          onChange={(speed) => preview.setSpeed(Number(speed))}
        />
      </Section>
      <PhoneControls phone={preview.phone} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
