import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import type { RelayFailure } from '../../platform/team/TeamRelay';
import { useServices } from '../../ServicesContext';
import { Banner } from '../../ui/Banner';
import { formatAge } from '../../ui/formatTime';
import { useObservedWhileVisible } from '../../ui/useObservedWhileVisible';
import { AccessBanner } from '../onboarding/AccessBanner';
import { STALE_POSITION_AGE_MS } from './TeamMember';
import type { TeamSession } from './TeamSession';

const FAILURE_CAUSES: Partial<Record<RelayFailure, string>> = {
  room_full: 'This room is full.',
  too_many_joins: 'Too many rooms were tried from this network.',
};

/** The most serious reason why sharing is not working, if there is one. */
export const RoomBanner = observer(function RoomBanner({
  session,
}: {
  session: TeamSession;
}): ReactElement | null {
  const ownPosition = useObservedWhileVisible(() => session.ownPosition);
  const { locationAccess } = useServices().access.trackerCapabilities;
  const { status } = session;

  if (status.failure) {
    const cause = FAILURE_CAUSES[status.failure] ?? 'Your own track is not affected.';
    return (
      <Banner
        color="danger"
        title="Team relay unavailable"
        message={`${cause} The app keeps trying.`}
      />
    );
  }
  if (status.state === 'offline' || status.state === 'reconnecting') {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="Positions are not updating"
        message="Sharing needs mobile data. It resumes by itself when there is signal."
      />
    );
  }
  if (locationAccess === 'none') return <AccessBanner title="Your team cannot see you" />;
  if (!ownPosition) {
    return (
      <Banner
        icon="locate-outline"
        title="Waiting for your position"
        message="Your team cannot see where you are yet. GPS works best under open sky."
      />
    );
  }
  if (ownPosition.fixAgeMs > STALE_POSITION_AGE_MS) {
    return (
      <Banner
        icon="locate-outline"
        title="No GPS signal"
        message={`Distances are from where you were ${formatAge(ownPosition.fixAgeMs)}.`}
      />
    );
  }
  if (locationAccess === 'foreground') {
    return (
      <Banner
        title="Sharing only while the app is open"
        message="To share with your screen locked, set location access to Always in your phone's Settings."
      />
    );
  }
  return null;
});
