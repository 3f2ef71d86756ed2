import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Banner } from '../../ui/Banner';
import { formatClockTime } from '../../ui/formatTime';
import { describeStormWarning, STORM_WARNING_TITLE } from './storm/describePressure';

/** The active storm and sunset warnings. */
export const SafetyBanners = observer(function SafetyBanners(): ReactElement {
  const { daylight, settings, stormAlert, time } = useServices();
  const { formatter } = settings;
  const { missedSunsetAt } = daylight;
  return (
    <>
      {stormAlert.warning && (
        <Banner
          icon="thunderstorm"
          color="danger"
          title={STORM_WARNING_TITLE}
          message={describeStormWarning(stormAlert.warning, formatter)}
        />
      )}
      {missedSunsetAt !== null && (
        <Banner
          icon="moon"
          title="You will arrive after sunset"
          message={`Sunset today: ${formatClockTime(missedSunsetAt, time.utcOffsetMin, formatter.locale)}. Have a light ready.`}
        />
      )}
    </>
  );
});
