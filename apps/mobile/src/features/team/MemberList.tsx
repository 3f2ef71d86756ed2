import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { Section } from '../../ui/Section';
import { useCoarseHeadingDeg } from '../compass/useCoarseHeadingDeg';
import { MemberRow } from './MemberRow';
import type { TeamSession } from './TeamSession';

export const MemberList = observer(function MemberList({
  session,
}: {
  session: TeamSession;
}): ReactElement {
  const headingDeg = useCoarseHeadingDeg();
  const { identity, roster } = session;
  const arrowNote =
    headingDeg === null ? 'North is up.' : 'Hold the phone flat to follow the arrows.';
  return (
    <Section
      title={roster.formatHeadCount()}
      footnote={`The count includes you, ${roster.getLabel(identity)}. ${arrowNote} Tap a teammate to open the compass.`}
    >
      {roster.members.map((member) => (
        <MemberRow
          key={member.memberId}
          session={session}
          member={member}
          headingDeg={headingDeg ?? 0}
        />
      ))}
    </Section>
  );
});
