import type { Position } from '@hiking/tracker';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { formatClockTime } from '../../ui/formatTime';
import { NameDialog } from '../../ui/NameDialog';
import { DEFAULT_WAYPOINT_NAME } from './WaypointStore';

interface MarkWaypointDialogProps {
  position: Position;
  altM: number | null;
  onClose: () => void;
}

/** Without a typed name, the waypoint is named after the time, so that gloves can stay on. */
export function MarkWaypointDialog({
  position,
  altM,
  onClose,
}: MarkWaypointDialogProps): ReactElement {
  const { settings, time, toasts, waypoints } = useServices();

  function saveWaypoint(typedName: string): void {
    const clockTime = formatClockTime(time.nowMs, time.utcOffsetMin, settings.formatter.locale);
    const name = typedName || `${DEFAULT_WAYPOINT_NAME} ${clockTime}`;
    waypoints.markWaypoint(name, { ...position, altM });
    toasts.showToast(`Marked “${name}”`);
  }

  return (
    <NameDialog
      isOptional
      title="New waypoint"
      initialName=""
      onSave={saveWaypoint}
      onClose={onClose}
    />
  );
}
