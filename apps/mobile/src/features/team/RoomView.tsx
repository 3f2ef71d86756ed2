import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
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
  const [dialog, setDialog] = useState<'invitation' | 'leave' | null>(null);
  const { roomCode, roster, status } = session;
  const hasMembers = roster.members.length > 0;
  const closeDialog = (): void => setDialog(null);

  function handleLeave(): void {
    // Rejoining restores everything except the position of a member who is out of contact.
    if (roster.members.every((member) => member.isInContact)) team.leaveRoom();
    else setDialog('leave');
  }

  return (
    <Screen
      isTab
      title="Team"
      headerActions={<ConnectionChip state={status.state} />}
      footer={
        <ButtonRow>
          <Button label="Leave" icon="exit-outline" variant="danger" onPress={handleLeave} />
          <Button
            label="Invite"
            icon="qr-code-outline"
            variant={hasMembers ? 'secondary' : 'primary'}
            onPress={() => setDialog('invitation')}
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
      {dialog === 'invitation' && <InvitationDialog roomCode={roomCode} onClose={closeDialog} />}
      {dialog === 'leave' && (
        <ConfirmDialog
          title="Someone is out of contact"
          message="If you leave now, their last position is removed from your phone."
          confirmLabel="Leave anyway"
          onConfirm={() => team.leaveRoom()}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
});
