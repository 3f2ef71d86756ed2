import { RoomCodeInputSchema } from '@hiking/team-protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { useServices } from '../../ServicesContext';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { JoinForm } from './JoinForm';
import { RoomView } from './RoomView';

function clearInvitation(): void {
  router.setParams({ code: undefined });
}

export const TeamScreen = observer(function TeamScreen(): ReactElement {
  const { platform, team } = useServices();
  const invitedCode = String(useLocalSearchParams().code ?? '');
  const { session } = team;

  if (!platform.teamRelay) {
    return (
      <Screen isTab title="Team">
        <EmptyState
          icon="cloud-offline-outline"
          title="Team relay unavailable"
          message="Team rooms are not set up in this version of the app."
        />
      </Screen>
    );
  }
  if (!session)
    return <JoinForm key={invitedCode} invitedCode={invitedCode} onJoin={clearInvitation} />;

  const invitation = v.safeParse(RoomCodeInputSchema, invitedCode);
  return (
    <>
      <RoomView session={session} />
      {invitation.success && invitation.output !== session.roomCode && (
        <ConfirmDialog
          title={`Switch to room ${invitation.output}?`}
          message={`You will leave room ${session.roomCode} and share your position with the new room.`}
          confirmLabel="Switch"
          onConfirm={() => team.joinRoom(invitation.output, session.identity.displayName)}
          onClose={clearInvitation}
        />
      )}
    </>
  );
});
