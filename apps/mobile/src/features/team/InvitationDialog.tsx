import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Dialog } from '../../ui/Dialog';
import { useRunAction } from '../../ui/useRunAction';
import { createInvitationText, createInvitationUrl } from './invitation';
import { QrCode } from './QrCode';

interface InvitationDialogProps {
  roomCode: string;
  onClose: () => void;
}

export function InvitationDialog({ roomCode, onClose }: InvitationDialogProps): ReactElement {
  const { sharing } = useServices().platform;
  const runAction = useRunAction();

  function shareInvitation(): void {
    runAction(() => sharing.shareText(createInvitationText(roomCode)), 'Could not share.');
  }

  return (
    <Dialog
      title={`Invite to room ${roomCode}`}
      message="Teammates who have the app can scan this with their camera. Anyone with the code can join and see where you are."
      onClose={onClose}
    >
      <QrCode text={createInvitationUrl(roomCode)} label="Invitation QR code" />
      <ButtonRow>
        <Button label="Done" onPress={onClose} />
        <Button label="Share" icon="share-outline" variant="primary" onPress={shareInvitation} />
      </ButtonRow>
    </Dialog>
  );
}
