import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { ListRow } from '../../../ui/ListRow';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useRunAction } from '../../../ui/useRunAction';

const TITLE = 'Storm alert';
const ICON = 'thunderstorm-outline';

/** The switch in Settings. */
export const StormAlertRow = observer(function StormAlertRow(): ReactElement {
  const { access, stormAlert } = useServices();
  const runAction = useRunAction();
  const { hasBarometer, locationAccess } = access.trackerCapabilities;
  if (!hasBarometer && !stormAlert.isEnabled) {
    return <ListRow icon={ICON} title={TITLE} subtitle="Needs the barometer" value="Unavailable" />;
  }

  return (
    <SwitchRow
      icon={ICON}
      title={TITLE}
      subtitle={
        locationAccess === 'always'
          ? 'Warns when the pressure falls fast while you stay in one place'
          : 'Always allow location to be warned with the screen locked'
      }
      isOn={stormAlert.isEnabled}
      onChange={(isOn) =>
        runAction(() => stormAlert.setEnabled(isOn), 'Could not change the storm alert.')
      }
    />
  );
});
