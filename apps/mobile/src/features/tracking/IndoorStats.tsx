import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { formatFloor } from '../../ui/formatFloor';
import { StatFigure } from '../../ui/StatFigure';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';

export const IndoorStats = observer(function IndoorStats({
  isCompact,
}: {
  isCompact: boolean;
}): ReactElement | null {
  const { settings, tracking } = useServices();
  const { floor, indoorClimbM } = useObservedWhileVisible(() => tracking.snapshot);
  if (floor === null) return null;
  return (
    <View>
      <StatFigure isCompact={isCompact} label="Floor" value={formatFloor(floor)} />
      <StatFigure
        isCompact={isCompact}
        label="Vertical climb"
        value={settings.formatter.formatAltitudeChange(indoorClimbM)}
      />
    </View>
  );
});
