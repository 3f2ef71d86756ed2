import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { formatAge } from '../../../ui/formatTime';
import { StatusChip } from '../../../ui/StatusChip';
import type { DisplayedFix } from '../../safety/position/useDisplayedFix';

/** Says why the map shows no current position. A missing permission has its own banner. */
export const PositionNotice = observer(function PositionNotice({
  fix,
}: {
  fix: DisplayedFix | null;
}): ReactElement | null {
  const { problem } = useServices().access;
  if (fix?.isStale)
    return <StatusChip icon="time-outline" label={`Last fix ${formatAge(fix.ageMs)}`} />;
  if (!fix && !problem?.preventsRecording)
    return <StatusChip icon="locate" label="No GPS fix yet" />;
  return null;
});
