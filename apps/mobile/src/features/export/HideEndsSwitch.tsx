import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { HIDDEN_RADIUS_M } from './selectExportPoints';

interface HideEndsSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export const HideEndsSwitch = observer(function HideEndsSwitch(
  props: HideEndsSwitchProps,
): ReactElement {
  const radius = useServices().settings.formatter.formatDistance(HIDDEN_RADIUS_M);
  return (
    <Section>
      <SwitchRow
        title={`Leave out the first and last ${radius}`}
        subtitle="Hides everything that close to where a walk starts or ends, such as your home."
        {...props}
      />
    </Section>
  );
});
