import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useUpdateSettings } from './useUpdateSettings';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const THEME_OPTIONS = [
  { value: 'dark', label: 'Black' },
  { value: 'light', label: 'Bright sun' },
  { value: 'night', label: 'Night red' },
] as const;

export const DisplaySettings = observer(function DisplaySettings(): ReactElement {
  const { values } = useServices().settings;
  const updateSettings = useUpdateSettings();
  return (
    <>
      <Section title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={values.units}
          onChange={(units) => updateSettings({ units })}
        />
      </Section>
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={values.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </Section>
    </>
  );
});
