import type { TrackingState } from '@hiking/tracker';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { StatusChip } from '../../ui/StatusChip';
import type { ColorName } from '../../ui/theme';
import { getStateLabel } from './getStateLabel';

const STATE_COLORS: Record<TrackingState, ColorName> = {
  resting: 'secondaryText',
  logging: 'positive',
  indoor: 'info',
  paused: 'accent',
};

export const TrackingStateChip = observer(function TrackingStateChip(): ReactElement | null {
  const { access, tracking } = useServices();
  // The access banner says "Not recording" instead.
  if (access.problem?.preventsRecording) return null;
  return (
    <StatusChip label={getStateLabel(tracking)} color={STATE_COLORS[tracking.trackingState]} />
  );
});
