import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../../ServicesContext';
import { AccessBanner } from '../../onboarding/AccessBanner';

/** `AccessBanner`, limited to the problems that leave the app without a position. */
export const LocationAccessBanner = observer(function LocationAccessBanner(): ReactElement | null {
  return useServices().access.problem?.preventsRecording ? (
    <AccessBanner title="No position" />
  ) : null;
});
