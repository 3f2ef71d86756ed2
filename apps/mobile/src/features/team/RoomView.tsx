import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ConnectionChip } from './ConnectionChip';
import { InvitationDialog } from './InvitationDialog';
import { MemberList } from './MemberList';
import { RoomBanner } from './RoomBanner';
import { RoomCode } from './RoomCode';
import type { TeamSession } from './TeamSession';

/** The Team tab inside a room. */
export const RoomView = observer(function RoomView({
  session,
}: {
  session: TeamSession;
}): ReactElement {
  const { team } = useServices();
  const [isInviting, setIsInviting] = useState(false);
  const { roomCode, roster, status } = session;
  const hasMembers = roster.members.length > 0;

  return (
    <Screen
      isTab
      title="Team"
      headerActions={<ConnectionChip state={status.state} />}
      footer={
        <ButtonRow>
          <Button
            label="Leave"
            icon="exit-outline"
            variant="danger"
            onPress={() => team.leaveRoom()}
          />
          <Button
            label="Invite"
            icon="qr-code-outline"
            variant={hasMembers ? 'secondary' : 'primary'}
            onPress={() => setIsInviting(true)}
          />
        </ButtonRow>
      }
    >
      <RoomCode roomCode={roomCode} />
      <RoomBanner session={session} />
      {hasMembers && <MemberList session={session} />}
      {!hasMembers && status.state === 'connected' && (
        <EmptyState
          icon="people-outline"
          title="No one else here yet"
          message="Invite your team. If they are already in a room, check the code with them."
        />
      )}
      {isInviting && <InvitationDialog roomCode={roomCode} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
});
